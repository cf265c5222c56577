module.exports = {
  // Read by `npx react-native-asset`, which links fonts into android/ and ios/.
  assets: ['./assets/fonts'],
};
