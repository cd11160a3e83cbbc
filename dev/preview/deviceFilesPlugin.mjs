import {buffer} from 'node:stream/consumers';

/** Serves the preview's app storage (see phone/files.ts) from memory, until Vite exits. */
export function createDeviceFilesPlugin() {
  const filesByPath = new Map();

  async function handleRequest(request, response) {
    if (request.method === 'PUT') {
      filesByPath.set(request.url, await buffer(request));
    } else if (request.method === 'DELETE') {
      filesByPath.delete(request.url);
    } else if (filesByPath.has(request.url)) {
      response.write(filesByPath.get(request.url));
    } else {
      response.statusCode = 404;
    }
    response.end();
  }

  function addRoute(server) {
    server.middlewares.use('/device-files', handleRequest);
  }

  return {
    name: 'device-files',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
