module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Rewrites Paper's barrel imports to the modules that the app uses.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
