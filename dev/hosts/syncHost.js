const { text: readBodyText } = require('node:stream/consumers');

/**
 * Returns the HTTP handler of the stand-in cloud, which keeps its files in
 * memory. The query names the `account` and, except for a listing, the file.
 */
function createSyncHandler() {
  const filesByAccount = new Map();

  function getFiles(account) {
    if (!filesByAccount.has(account)) {
      filesByAccount.set(account, new Map());
    }
    return filesByAccount.get(account);
  }

  return async function handleRequest(request, response) {
    const query = new URL(request.url, 'http://localhost').searchParams;
    const files = getFiles(query.get('account'));
    const name = query.get('name');
    let body = null;

    if (query.get('action') === 'write') {
      files.set(name, await readBodyText(request));
    } else if (query.get('action') === 'delete') {
      files.delete(name);
    } else {
      body = name === null ? [...files.keys()] : (files.get(name) ?? null);
    }
    response.writeHead(200, {
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
    });
    response.end(JSON.stringify(body));
  };
}

module.exports = { createSyncHandler };
