module.exports = api => ({
  // Assigning `__esModule` takes less bytecode than defining it as a non-enumerable property.
  assumptions: {enumerableModuleMeta: true},
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // In Bundle Mode the UI runtime loads worklets from the bundle, not from copies of their source.
    // Jest has no UI runtime.
    ['react-native-worklets/plugin', {bundleMode: !api.env('test')}],
  ],
  env: {
    // Metro does not tree-shake: this leaves Paper's unused components out of release bundles.
    production: {plugins: ['react-native-paper/babel']},
  },
});
