const http = require('node:http');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The loopback servers that `npm run dev` starts. A phone reaches them through Metro's port. */
const PROXY_PORTS = { '/extract-template': 8082, '/render-pdf': 8083 };

function forwardRequest(request, response, port) {
  const { method, url, headers } = request;
  const upstream = http.request(
    { host: '127.0.0.1', port, method, path: url, headers },
    (answer) => {
      response.writeHead(answer.statusCode, answer.headers);
      answer.pipe(response);
    },
  );
  upstream.on('error', () =>
    response.headersSent ? response.destroy() : response.writeHead(502).end(),
  );
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  const port = PROXY_PORTS[request.url];
  return port ? forwardRequest(request, response, port) : middleware(request, response, next);
};

module.exports = config;
