import {once} from 'node:events';
import http from 'node:http';

/** Starts a server on a free loopback port. `requests` holds what it received. */
export const startHttpServer = async handleRequest => {
  const requests = [];
  const server = http.createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Resolves with the response object of the next request. */
    waitForResponse: async () => (await once(server, 'request'))[1],
    close: () =>
      new Promise(resolve => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
};
