import {once} from 'node:events';
import {createServer} from 'node:net';
import {networkInterfaces} from 'node:os';

/** Binds `port`, or any free port for 0, then releases it and returns its number. */
async function probePort(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort() {
  return probePort(0);
}

export function isPortFree(port) {
  return probePort(port).then(
    () => true,
    () => false,
  );
}

/** Returns the address at which simulators, emulators and phones on the network reach this host. */
export function getNetworkHost() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal);
  return networkInterface?.address ?? 'localhost';
}
