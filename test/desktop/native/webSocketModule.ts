import { WebSocket } from 'ws';

/** The native half of React Native's `WebSocket`, on real sockets. */
export function createWebSocketModule(emitEvent) {
  const socketById = new Map();
  return {
    connect(url, protocols, options, id) {
      // Both hosts send the origin of the socket's own URL.
      const socket = new WebSocket(url, protocols, { origin: url.replace('ws:', 'http:') });
      socket.on('open', () => emitEvent('websocketOpen', { id, protocol: socket.protocol }));
      socket.on('message', (data) =>
        emitEvent('websocketMessage', { id, type: 'text', data: data.toString() }),
      );
      socket.on('error', ({ message }) => emitEvent('websocketFailed', { id, message }));
      socket.on('close', (code) => emitEvent('websocketClosed', { id, code, reason: '' }));
      socketById.set(id, socket);
    },
    send: (text, id) => socketById.get(id).send(text),
    close: (code, reason, id) => socketById.get(id).close(code, reason),
    addListener: () => undefined,
    removeListeners: () => undefined,
  };
}
