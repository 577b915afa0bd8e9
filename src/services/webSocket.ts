import type { SocketOptions } from './types';

/** Implements `Network.openSocket` for a socket that was just constructed with `options.url`. */
export function bindWebSocket(socket: WebSocket, options: SocketOptions): () => void {
  socket.onopen = (): void => {
    socket.send(options.firstMessage);
  };
  socket.onmessage = (event): void => {
    options.onMessage(String(event.data));
  };
  socket.onclose = options.onClose;

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
