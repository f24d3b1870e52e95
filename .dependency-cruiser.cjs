// ESLint's own rule against cycles passes over imports of types, which tie files together just the same.
module.exports = {
  forbidden: [{ name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } }],
  options: {
    exclude: 'node_modules|\\.test\\.tsx?$',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
