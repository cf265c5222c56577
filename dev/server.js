const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const Metro = require('metro');
const phoneConfig = require('../metro.config');
const webResolver = require('./webResolver');

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8080);

const previewConfig = mergeConfig(phoneConfig, {
  server: {port: PORT},
  watchFolders: [phoneConfig.projectRoot],
  resolver: webResolver,
  transformer: {
    assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry',
  },
});

const serveIndexPage = (request, response, next) => {
  if (request.url.split('?')[0] !== '/') {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(fs.readFileSync(path.join(__dirname, 'index.html')));
};

Metro.runServer(previewConfig, {
  host: HOST,
  unstable_extraMiddleware: [serveIndexPage],
  onReady: () => console.log(`Pegboard preview: http://${HOST}:${PORT}/`),
});
