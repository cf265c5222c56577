// Builds the release bundle of each platform and compiles it to Hermes bytecode.
// Exits with an error if a bundle contains development code.

const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];
const HERMESC_BY_HOST = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const runCommand = (executable, args) =>
  execFileSync(executable, args, {cwd: PROJECT_ROOT, stdio: 'inherit'});

// The native builds also leave minification to hermesc.
const createBundle = (platform, bundlePath, sourceMapPath) =>
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);

const assertNoDevelopmentSources = sourceMapPath => {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentSources.length > 0) {
    const fileList = developmentSources.join(', ');
    throw new Error(`${sourceMapPath} lists development files: ${fileList}`);
  }
};

const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(require.resolve(HERMESC_BY_HOST[process.platform]), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

const buildPlatform = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  createBundle(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${fs.statSync(bytecodePath).size} bytes`);
};

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
PLATFORMS.forEach(buildPlatform);
