const { transformSync } = require('esbuild');

/** For libraries that are written without Flow. Babel would take minutes over them. */
exports.process = (source, path, { transformerConfig: { platform } }) =>
  transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
