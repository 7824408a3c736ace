import {
  type Address,
  type ClientConnection,
  convertToBytes,
  convertToText,
  SidehopError,
} from '@sidehop/core';
import TcpSocket from 'react-native-tcp-socket';

import { phoneCryptoProvider } from './phoneCryptoProvider';
import { SocketConnection } from './socketConnection';

export class ClientSocketConnection extends SocketConnection implements ClientConnection {
  /** The server certificate's DER in base64, or `undefined` if the handshake gave none. */
  private readonly peerCertificate: Promise<string | undefined>;
  private abortHandshake?: () => void;

  constructor({ ip, port }: Address) {
    // The engine compares the fingerprint. The `ca` option cannot: iOS ignores it.
    super(TcpSocket.connectTLS({ host: ip, port, rejectUnauthorized: false }));
    this.peerCertificate = new Promise((resolve) => {
      this.abortHandshake = () => resolve(undefined);
      this.socket.once('secureConnect', () => {
        this.socket
          .getPeerCertificate()
          .then((certificate) => resolve(certificate?.raw))
          .catch(() => resolve(undefined));
      });
    });
  }

  async getPeerFingerprint(): Promise<string> {
    const certificate = await this.peerCertificate;
    if (!certificate) throw new SidehopError('unreachable', 'TLS handshake gave no certificate');
    const digest = phoneCryptoProvider.computeSha256(convertToBytes(certificate, 'base64'));
    return convertToText(digest, 'hex');
  }

  protected override handleClose(): void {
    super.handleClose();
    this.abortHandshake?.();
  }
}
