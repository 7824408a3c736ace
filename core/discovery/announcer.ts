import type { EngineContext } from '../engine/context';
import type { Timer } from '../interfaces/clock';
import { ANNOUNCEMENT_INTERVAL_MS, MAX_JSON_BODY_BYTES } from '../protocol/constants';
import { announcementSchema, createAnnouncement } from '../protocol/schemas';
import { convertToBytes, convertToText } from '../support/bytes';
import { tryParseJson } from '../support/tryParseJson';
import type { MulticastChannel } from './multicastChannel';
import type { Peer } from './types';

/** Returns the device that `message` claims to come from, or `null` if it is invalid. */
export function parseAnnouncement(message: Uint8Array, remoteIp: string): Peer | null {
  if (message.length > MAX_JSON_BODY_BYTES) return null;
  const announcement = tryParseJson(announcementSchema, convertToText(message));
  if (!announcement) return null;
  const { deviceId, name, platform, port, fp } = announcement;
  return { deviceId, name, platform, fingerprint: fp, ip: remoteIp, port };
}

export class Announcer {
  private timer: Timer | null = null;

  constructor(
    private readonly context: EngineContext,
    private readonly channel: MulticastChannel,
  ) {}

  /** Announces now and after every interval if receive mode is on, and stops otherwise. */
  restartAnnouncing(): void {
    this.stopAnnouncing();
    const { adapters, store } = this.context;
    const { profile, receiver } = store.getState();
    if (profile === null || receiver.status !== 'on') return;
    const announcement = createAnnouncement(profile, receiver.port);
    void this.channel.sendMessage(convertToBytes(JSON.stringify(announcement)));
    this.timer = adapters.clock.startTimer(ANNOUNCEMENT_INTERVAL_MS, () =>
      this.restartAnnouncing(),
    );
  }

  stopAnnouncing(): void {
    this.timer?.cancel();
    this.timer = null;
  }
}
