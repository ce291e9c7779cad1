module.exports = () => globalThis.stopBackend();
