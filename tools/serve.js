const {createServer} = require('node:http');
const path = require('node:path');
const compression = require('compression');
const sirv = require('sirv');
const {NEVER_CHANGES} = require('../web/caching');

const DIST = path.resolve(__dirname, '..', process.env.DIST ?? 'dist');

function setHeaders(response, file) {
  response.setHeader('Cache-Control', NEVER_CHANGES.test(file) ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves a folder, compressed, on this machine only. Resolves with its address and a function that stops it. */
function serve({folder = DIST, port = 0} = {}) {
  // The default filter passes over the detector's data, which has no known type.
  const compress = compression({filter: () => true});
  const send = sirv(folder, {dev: true, etag: true, setHeaders});
  const server = createServer((request, response) => compress(request, response, () => send(request, response)));
  const close = () => {
    server.close();
    server.closeAllConnections();
  };
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen(port, '127.0.0.1', () => resolve({url: `http://127.0.0.1:${server.address().port}/`, close}));
  });
}

module.exports = {DIST, serve};
