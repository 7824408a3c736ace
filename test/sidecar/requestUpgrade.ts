import { get } from 'node:http';

/** Resolves with the HTTP status of a WebSocket handshake with the sidecar on `port`. */
export function requestUpgrade(
  port: number,
  { token, origin }: { token?: string; origin?: string },
) {
  const headers = {
    Connection: 'Upgrade',
    Upgrade: 'websocket',
    'Sec-WebSocket-Version': '13',
    'Sec-WebSocket-Key': Buffer.alloc(16).toString('base64'),
    ...(token !== undefined && { 'Sec-WebSocket-Protocol': `sidehop-rpc, token.${token}` }),
    ...(origin !== undefined && { Origin: origin }),
  };
  return new Promise((resolve, reject) => {
    const resolveStatus = (response) => {
      response.socket.destroy();
      resolve(response.statusCode);
    };
    get({ host: '127.0.0.1', port, headers }, resolveStatus)
      .on('upgrade', resolveStatus)
      .on('error', reject);
  });
}
