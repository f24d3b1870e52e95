// A Jest transform that does to the style sheet what Metro does for a phone: Tailwind, then NativeWind's compiler.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

// As in metro.config.cjs. Loading that file would empty the styles of a running dev server.
const INLINE_REM = 16;

/** Tailwind keeps only the classes that the views name, so a change to any view makes a new sheet. */
function inputsOf(root) {
  const views = readdirSync(join(root, 'components'), { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  const others = ['tailwind.config.ts', 'package-lock.json'].map((name) => join(root, name));
  return [__filename, ...others, ...views.map((name) => join(root, 'components', name))];
}

module.exports = {
  getCacheKey(sheet, _path, { config, transformerConfig }) {
    const hash = createHash('sha256').update(transformerConfig.platform).update(sheet);
    for (const file of inputsOf(config.rootDir)) hash.update(readFileSync(file));
    return hash.digest('hex');
  },

  process(_sheet, path, { config, transformerConfig }) {
    const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
    const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', path], {
      cwd: config.rootDir,
      env: { ...process.env, NATIVEWIND_OS: transformerConfig.platform },
      stdio: 'pipe',
    });
    const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: INLINE_REM });
    // NativeWind teaches React Native's components `className` by itself everywhere but in tests.
    const code = `
      require('react-native-css-interop/dist/runtime/components');
      require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`;
    return { code };
  },
};
