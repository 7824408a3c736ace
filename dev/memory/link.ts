import { convertToText, viewAsBuffer, type Address, type Connection } from '@sidehop/core';
import { HTTPParser } from 'http-parser-js';

import type { MemoryHost } from './host';
import type { LoggedRequest, MemoryNetwork } from './network';
import { Pipe } from './pipe';

export interface LinkEnds {
  clientHost: MemoryHost;
  clientIp: string;
  serverHost: MemoryHost;
  serverAddress: Address;
}

/** An established connection. It reads the client's requests, for the log and for the faults. */
export class Link {
  private readonly network: MemoryNetwork;
  private readonly ends: LinkEnds;
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private readonly requestPipe = new Pipe({
    isOpen: () => this.isOpen(),
    forwardBytes: (bytes, deliver) => this.forwardRequestBytes(bytes, deliver),
  });
  private readonly responsePipe = new Pipe({
    isOpen: () => this.isOpen(),
    forwardBytes(bytes, deliver) {
      deliver(bytes);
      return bytes.length;
    },
  });
  private readonly openPipes = new Set([this.requestPipe, this.responsePipe]);
  private currentRequest: LoggedRequest | null = null;
  private injectedResponse: Uint8Array | null = null;
  readonly client = this.createConnection(this.responsePipe, this.requestPipe);
  readonly server = this.createConnection(this.requestPipe, this.responsePipe);
  /** Nothing passes any more, and neither end is told. */
  isStalled = false;

  constructor(network: MemoryNetwork, ends: LinkEnds) {
    this.network = network;
    this.ends = ends;
    // The parser counts body bytes as header bytes when a chunk ends between two messages.
    this.parser.maxHeaderSize = Infinity;
    this.parser[HTTPParser.kOnHeadersComplete] = ({ method, url }) =>
      this.startRequest(method, url);
    this.parser[HTTPParser.kOnBody] = (chunk, offset, length) =>
      this.recordBody(chunk.subarray(offset, offset + length));
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      if (this.injectedResponse) this.responsePipe.enqueue(this.injectedResponse);
    };
  }

  transmit(): void {
    this.requestPipe.transmit();
    this.responsePipe.transmit();
  }

  reset(): void {
    this.requestPipe.reset();
    this.responsePipe.reset();
  }

  private isOpen(): boolean {
    const { clientHost, clientIp, serverHost, serverAddress } = this.ends;
    const hasAddresses = clientHost.hasIp(clientIp) && serverHost.hasIp(serverAddress.ip);
    return hasAddresses && !this.isStalled && !this.network.faults.isStalled;
  }

  private createConnection(inputPipe: Pipe, outputPipe: Pipe): Connection {
    return {
      read: () => inputPipe.read(),
      write: (chunks) => outputPipe.write(chunks),
      close: () => {
        outputPipe.closeWriter();
        inputPipe.closeReader();
        this.openPipes.delete(outputPipe);
        if (this.openPipes.size === 0) this.network.links.delete(this);
      },
    };
  }

  private forwardRequestBytes(bytes: Uint8Array, deliver: (segment: Uint8Array) => void): number {
    const { faults } = this.network;
    const segment = bytes.subarray(0, Math.max(faults.getBytesUntilNextFault(), 1));
    this.parser.execute(viewAsBuffer(segment));
    if (!this.injectedResponse) deliver(segment);
    if (this.currentRequest?.endpoint === 'upload') faults.applyDueFaults(this);
    return segment.length;
  }

  private startRequest(methodIndex: number, target: string): void {
    const [path = '', queryText] = target.split('?');
    this.currentRequest = {
      clientIp: this.ends.clientIp,
      serverIp: this.ends.serverAddress.ip,
      method: HTTPParser.methods[methodIndex] ?? '',
      endpoint: path.slice(path.lastIndexOf('/') + 1),
      query: Object.fromEntries(new URLSearchParams(queryText)),
      bodyText: '',
      bodyByteCount: 0,
    };
    this.network.requestLog.push(this.currentRequest);
    this.injectedResponse = this.network.faults.takeInjectedResponse(this.currentRequest.endpoint);
  }

  private recordBody(bytes: Uint8Array): void {
    if (!this.currentRequest) return;
    this.currentRequest.bodyByteCount += bytes.length;
    if (this.currentRequest.endpoint === 'upload') this.network.uploadedByteCount += bytes.length;
    else this.currentRequest.bodyText += convertToText(bytes);
  }
}
