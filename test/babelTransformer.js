const {createTransformer} = require('babel-jest');

// Each test file loads the app anew. Lazy imports, like Metro's inline requires, load only what it uses.
module.exports = createTransformer({
  presets: [
    [
      'module:@react-native/babel-preset',
      // Testing Library registers its hooks on import, which must precede the first test.
      {lazyImportExportTransform: name => !name.startsWith('@testing-library')},
    ],
  ],
  plugins: ['react-native-paper/babel'],
});
