import {once} from 'node:events';
import {createServer} from 'node:http';
import {AddressInfo} from 'node:net';
import sirv from 'sirv';

/** Serves plain files on loopback. */
export const serveFolder = async (folder: string, port = 0): Promise<{url: string; stop: () => void}> => {
  const server = createServer(sirv(folder, {dev: true}));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close().closeAllConnections()};
};
