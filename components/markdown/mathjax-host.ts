// As it loads, MathJax searches `navigator.appVersion` for a system's name, and throws on a phone, where React Native sets none.
// It uses the answer only for file paths, which the app never gives it.
if (globalThis.navigator && !navigator.appVersion) Object.assign(navigator, { appVersion: 'Linux' });

export {};
