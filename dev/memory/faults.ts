import { STATUS_CODES } from 'node:http';

import {
  convertToBytes,
  countUtf8Bytes,
  HTTP_STATUS_BY_ERROR_CODE,
  IDLE_TIMEOUT_MS,
  MAX_PIN_ATTEMPT_COUNT,
} from '@sidehop/core';

import type { MemoryDisk } from './disk';
import type { Link } from './link';
import type { MemoryNetwork } from './network';

export interface FaultTiming {
  /** Waits until exactly this many more bytes of upload bodies have arrived. Default: at once. */
  afterBytes?: number;
}

interface ScheduledFault {
  atByteCount: number;
  apply: (links: Link[]) => void;
}

/** The faults that the in-memory network can simulate. Each call causes its fault once. */
export class NetworkFaults {
  private readonly network: MemoryNetwork;
  private readonly scheduledFaults = new Set<ScheduledFault>();
  private readonly injectedResponses = new Map<string, Uint8Array>();
  isStalled = false;

  constructor(network: MemoryNetwork) {
    this.network = network;
  }

  /** No packet passes between any hosts for `durationMs`, which is 15 s by default. */
  stallNetwork(options: FaultTiming & { durationMs?: number } = {}): void {
    this.scheduleFault(options, () => {
      this.isStalled = true;
      this.network.clock.startTimer(options.durationMs ?? IDLE_TIMEOUT_MS, () =>
        // A timeout of the same length fires first.
        this.network.clock.startTimer(0, () => this.resumeNetwork()),
      );
    });
  }

  resumeNetwork(): void {
    this.isStalled = false;
    this.network.resumeTraffic();
  }

  /** Silences the uploading connection, or every open one, for good. New connections work. */
  stallConnection(timing: FaultTiming = {}): void {
    this.scheduleFault(timing, (links) => links.forEach((link) => (link.isStalled = true)));
  }

  /** Resets the uploading connection, or every open one. New connections work. */
  dropConnection(timing: FaultTiming = {}): void {
    this.scheduleFault(timing, (links) => links.forEach((link) => link.reset()));
  }

  fillDisk(disk: MemoryDisk, timing: FaultTiming = {}): void {
    this.scheduleFault(timing, () => (disk.freeBytes = 0));
  }

  /** Refuses the next PIN, even the correct one. */
  refusePin(): void {
    this.injectResponse('verify', HTTP_STATUS_BY_ERROR_CODE.wrong_pin, {
      error: 'wrong_pin',
      remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT - 1,
    });
  }

  /** Tells the next sender that asks for a decision that its request was declined. */
  declineRequest(): void {
    this.injectResponse('status', HTTP_STATUS_BY_ERROR_CODE.declined, { error: 'declined' });
  }

  /** Answers the next request for `endpoint` with JSON. That request does not reach the server. */
  injectResponse(endpoint: string, statusCode: number, body: unknown): void {
    const bodyText = JSON.stringify(body);
    const lines = [
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
      'Content-Type: application/json',
      `Content-Length: ${countUtf8Bytes(bodyText)}`,
      '',
      bodyText,
    ];
    this.injectedResponses.set(endpoint, convertToBytes(lines.join('\r\n')));
  }

  /** `apply` receives the uploading connection, or without `afterBytes` every open one. */
  scheduleFault({ afterBytes }: FaultTiming, apply: ScheduledFault['apply']): void {
    if (afterBytes === undefined) apply([...this.network.links]);
    else
      this.scheduledFaults.add({ atByteCount: this.network.uploadedByteCount + afterBytes, apply });
  }

  getBytesUntilNextFault(): number {
    const byteCounts = [...this.scheduledFaults].map((fault) => fault.atByteCount);
    return Math.min(...byteCounts) - this.network.uploadedByteCount;
  }

  applyDueFaults(uploadingLink: Link): void {
    for (const fault of this.scheduledFaults) {
      if (fault.atByteCount > this.network.uploadedByteCount) continue;
      this.scheduledFaults.delete(fault);
      fault.apply([uploadingLink]);
    }
  }

  takeInjectedResponse(endpoint: string): Uint8Array | null {
    const response = this.injectedResponses.get(endpoint) ?? null;
    this.injectedResponses.delete(endpoint);
    return response;
  }
}
