const { fork } = require('child_process');

/** Starts the preview and the stand-in hosts, and publishes their addresses. */
module.exports = async function startServers() {
  const serverProcess = fork(require.resolve('./servePreview.mjs'), {
    env: { ...process.env, NODE_ENV: 'production' },
    execArgv: [],
  });
  const { previewUrl, hostUrl } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The preview server exited with code ${exitCode}.`)),
    );
  });
  process.env.PREVIEW_URL = previewUrl;
  process.env.HOST_URL = hostUrl;
  global.previewServerProcess = serverProcess;
};
