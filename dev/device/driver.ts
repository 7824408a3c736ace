import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import type { Address, DevicePlatform } from '@sidehop/core';

import { REPOSITORY_DIRECTORY } from '../repositoryDirectory';
import { EventQueue } from './eventQueue';
import type { DeviceCommand, DeviceEvent } from './messages';

interface SpawnOptions {
  /** Absolute paths. */
  dataDirectory: string;
  downloadDirectory: string;
  name?: string;
  platform?: DevicePlatform;
  port?: number;
  /** Runs the device through another command, such as `['ip', 'netns', 'exec', 'sender']`. */
  commandPrefix?: string[];
}

/** A headless device in a child process. Its stderr is this process's. */
export class DeviceDriver extends EventQueue {
  /** From the `engineReady` event. */
  fingerprint = '';
  pid = 0;
  private readonly exitCode: Promise<number | null>;

  constructor(private readonly child: ChildProcessByStdio<Writable, Readable, null>) {
    super();
    createInterface({ input: child.stdout }).on('line', (line) =>
      this.pushEvent(JSON.parse(line) as DeviceEvent),
    );
    child.on('error', (error) => this.endEvents(error.message));
    child.stdin.on('error', (error) => this.endEvents(error.message));
    this.exitCode = new Promise((resolve) => child.on('close', resolve));
    void this.exitCode.then((code) => this.endEvents(`the device exited with code ${code}`));
  }

  sendCommand(command: DeviceCommand): void {
    this.child.stdin.write(`${JSON.stringify(command)}\n`);
  }

  /** Closes stdin, and resolves with the exit code. */
  stopProcess(): Promise<number | null> {
    this.child.stdin.end();
    return this.exitCode;
  }

  /** Ends the process as a crash would. */
  async killProcess(): Promise<void> {
    this.child.kill('SIGKILL');
    await this.exitCode;
  }
}

/** Starts a headless device, and resolves after its `engineReady` event. */
export async function spawnDevice(options: SpawnOptions): Promise<DeviceDriver> {
  const [command = process.execPath, ...args] = createCommandLine(options);
  const driver = new DeviceDriver(
    spawn(command, args, { cwd: REPOSITORY_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] }),
  );
  const { fingerprint, pid } = await driver.waitForEvent('engineReady');
  return Object.assign(driver, { fingerprint, pid });
}

function createCommandLine(options: SpawnOptions): string[] {
  const { commandPrefix = [], dataDirectory, downloadDirectory, name, platform, port } = options;
  const values = {
    'data-dir': dataDirectory,
    'download-dir': downloadDirectory,
    name,
    platform,
    port,
  };
  const flags = Object.entries(values).flatMap(([flag, value]) =>
    value === undefined ? [] : [`--${flag}=${value}`],
  );
  return [...commandPrefix, process.execPath, '--import', 'tsx', 'dev/device/main.ts', ...flags];
}

type Device = Pick<DeviceDriver, 'fingerprint' | 'sendCommand' | 'waitForEvent'>;

/** Sends a request and accepts it. Resolves with the PIN once the sender asks for it. */
export async function requestTransfer(
  sender: Device,
  receiver: Device,
  { ip, port }: Address,
  sourcePaths: string[],
): Promise<string> {
  const { fingerprint } = receiver;
  sender.sendCommand({ command: 'sendFiles', ip, port, fingerprint, sourcePaths });
  await receiver.waitForEvent('requestReceived');
  receiver.sendCommand({ command: 'acceptRequest' });
  const { pin } = await receiver.waitForEvent('pinIssued');
  await sender.waitForEvent('pinRequired');
  return pin;
}

/** Submits the PIN, and resolves with the `transferEnded` event of each side. */
export async function completeTransfer(
  sender: Device,
  receiver: Device,
  pin: string,
  timeoutMs?: number,
) {
  sender.sendCommand({ command: 'submitPin', pin });
  const [outgoing, incoming] = await Promise.all([
    sender.waitForEvent('transferEnded', { timeoutMs }),
    receiver.waitForEvent('transferEnded', { timeoutMs }),
  ]);
  return { outgoing, incoming };
}
