module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // The compiler has to come first and the worklets plugin last. zod needs the one between.
    plugins: [
        'babel-plugin-react-compiler',
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
};
