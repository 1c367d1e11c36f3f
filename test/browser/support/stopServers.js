module.exports = function stopServers() {
  global.previewServerProcess.disconnect();
};
