module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod needs the first plugin; the worklets plugin has to come last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
