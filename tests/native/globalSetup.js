const { execFile, fork } = require('node:child_process');
const { promisify } = require('node:util');

async function compileStyles(platform) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'theme/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 chrome version' } },
  );
  return stdout;
}

module.exports = async () => {
  const backend = fork(require.resolve('./backend.ts'), { execArgv: ['--require', 'tsx/cjs'] });
  globalThis.backendProcess = backend;
  const [served, ios, android] = await Promise.all([
    new Promise((resolve, reject) => {
      backend
        .once('message', resolve)
        .once('exit', () => reject(new Error('The backend stopped.')));
    }),
    compileStyles('ios'),
    compileStyles('android'),
  ]);
  process.env.TEST_WORLD = JSON.stringify({ ...served, styles: { ios, android } });
  // Expo's own fetch is native code. This leaves Node's in its place.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
};
