module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['API_URL', 'SUPPORT_EMAIL', 'TERMS_URL', 'PRIVACY_URL'], quiet: true },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: './dev/index.js',
      plugins: [['module:react-native-dotenv', { allowlist: ['DEV_API_URL'], quiet: true }]],
    },
  ],
};
