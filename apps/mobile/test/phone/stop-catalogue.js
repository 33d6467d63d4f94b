module.exports = () => {
  globalThis.catalogueServer.kill();
};
