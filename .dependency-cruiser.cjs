module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-feature-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/features/[^/]+$' },
      to: { path: '^src/features/', circular: true },
    },
    {
      name: 'no-upward-import-from-features',
      severity: 'error',
      from: { path: '^src/features/' },
      to: { path: '^src/core/' },
    },
    {
      name: 'no-upward-import-from-shared',
      severity: 'error',
      from: { path: '^src/shared/' },
      to: { path: '^src/(core|features)/' },
    },
    {
      name: 'no-upward-import-from-platform',
      severity: 'error',
      from: { path: '^src/platform/' },
      to: { path: '^src/(core|features|shared)/' },
    },
    {
      name: 'native-adapters-only-from-entry-point',
      severity: 'error',
      from: { pathNot: '^src/platform/native/' },
      to: { path: '^src/platform/native/' },
    },
    { name: 'no-dev-code', severity: 'error', from: {}, to: { path: '^(dev|e2e|test)/' } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};
