const {createServer} = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const DIST = path.resolve(__dirname, '..', process.env.DIST ?? 'dist');

/** Serves a folder on this machine only. Resolves with its address and a function that stops it. */
function serve({folder = DIST, port = 0} = {}) {
  const server = createServer(sirv(folder, {dev: true}));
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
