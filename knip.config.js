module.exports = {
  // The Android and iOS release builds run this script.
  entry: ['scripts/checkServerUrl.mjs'],
  // dev/vite.config.mjs names it in an alias.
  ignoreDependencies: ['react-native-web'],
  ignoreIssues: {
    'src/shared/api/schema.gen.ts': ['types'],
    // React Native's code generator reads the exported Spec.
    'src/platform/native/specs/**': ['types'],
  },
};
