// Loaded through tsx, because the server's modules must not pass through the React Native Babel preset.
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async function setUpBackend() {
  globalThis.stopBackend = await requireTypeScript('./startBackend.ts', __filename).startBackend();
};
