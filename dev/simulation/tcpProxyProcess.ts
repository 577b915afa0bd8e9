// The child process of `startTcpProxy`. It sends its port, and receives whether it is disabled.
import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback } from '../stack/ports';
import { joinSockets } from './joinSockets';

const [host, port] = process.argv.slice(2);
const sockets = new Set<Socket>();
let isDisabled = false;

const server = createServer({ noDelay: true }, (socket) => {
  if (isDisabled) {
    socket.destroy();
    return;
  }
  sockets.add(socket.on('close', () => sockets.delete(socket)));
  joinSockets(socket, connect({ host, port: Number(port), noDelay: true }));
});

process.on('message', (message) => {
  isDisabled = message === true;
  for (const socket of isDisabled ? sockets : []) {
    socket.destroy();
  }
});
process.on('disconnect', () => process.exit());

void listenOnLoopback(server).then((proxyPort) => process.send?.(proxyPort));
