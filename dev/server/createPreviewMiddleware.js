const fs = require('node:fs/promises');
const path = require('node:path');
const { createProxyMiddleware } = require('http-proxy-middleware');
const { compileTailwindCss } = require('./compileTailwindCss');

const readDevFile = name => fs.readFile(path.join(__dirname, '..', name));

const ROUTES = {
  '/': { type: 'text/html', readBody: () => readDevFile('index.html') },
  '/global.css': { type: 'text/css', readBody: compileTailwindCss },
  '/device.css': {
    type: 'text/css',
    readBody: () => readDevFile('preview/device/device.css'),
  },
  '/frame.css': {
    type: 'text/css',
    readBody: () => readDevFile('preview/frame/frame.css'),
  },
};

// Metro sends only Last-Modified, which lets a browser reuse an outdated bundle.
function requireRevalidation(request, response, next) {
  response.setHeader('Cache-Control', 'no-cache');
  next();
}

function serveRoute(request, response, next) {
  const route = ROUTES[request.url.split('?')[0]];
  if (!route) {
    next();
    return;
  }
  route.readBody().then(body => {
    response.setHeader('Content-Type', `${route.type}; charset=utf-8`);
    response.end(body);
  }, next);
}

function createProxy(prefix, target) {
  return createProxyMiddleware({
    target,
    changeOrigin: true,
    pathFilter: `${prefix}/`,
    pathRewrite: { [`^${prefix}`]: '' },
  });
}

/** Returns the handlers that run before Metro's own. */
function createPreviewMiddleware({ apiUrl, inboxUrl }) {
  return [
    requireRevalidation,
    serveRoute,
    createProxy('/api', apiUrl),
    createProxy('/inbox', inboxUrl),
  ];
}

module.exports = { createPreviewMiddleware };
