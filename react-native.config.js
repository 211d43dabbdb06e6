module.exports = {
  // Run `npx react-native-asset` after changing these files.
  assets: ['./assets/fonts'],
};
