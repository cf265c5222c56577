// The renderer is the only module that is mapped.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName.replace(/^react-native(?=$|\/)/, 'react-native-web'),
    platform,
  );

/** The Metro resolver options for running the app's code without a phone. */
module.exports = {platforms: ['web'], resolveRequest};
