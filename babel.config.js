module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Required by FormatJS.
    '@babel/plugin-transform-class-static-block',
    // Required by zod.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
