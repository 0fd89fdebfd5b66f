const addMiddleware = (server) => {
  server.middlewares.use('/api', (request, response, next) => {
    if (request.headers.cookie?.includes('previewOffline=true')) response.destroy();
    else next();
  });
};

/** A Vite plugin that closes the connection of each API request from a preview whose Offline switch is on. */
export const dropOfflineRequests = () => ({ name: 'drop-offline-requests', configureServer: addMiddleware, configurePreviewServer: addMiddleware });
