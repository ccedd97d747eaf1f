module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Must run first. It memoizes components, so a keystroke re-renders only what changed.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
