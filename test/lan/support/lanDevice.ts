import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { spawnDevice } from '@sidehop/dev/device/driver';

import { hashFiles, listFiles } from '../../support/diskFiles';

/** A headless device on a host of its own. Its directories outlive a restart. */
export class LanDevice {
  /** From the latest `launch`. */
  driver;
  /** From the latest `startReceiving`. */
  address;

  constructor(host, directory) {
    this.host = host;
    this.directory = directory;
    this.dataDirectory = join(directory, 'data');
    this.downloadDirectory = join(directory, 'downloads');
    this.sourceDirectory = join(directory, 'sources');
    this.logPath = join(directory, 'stderr.log');
    for (const path of [this.dataDirectory, this.downloadDirectory, this.sourceDirectory]) {
      mkdirSync(path, { recursive: true });
    }
  }

  /** Puts the downloads on a volume of `byteCount` bytes. No other process can slow its flushes. */
  async mountVolumes(byteCount) {
    await this.host.mountVolume(this.dataDirectory, byteCount);
    await this.host.mountVolume(this.downloadDirectory, byteCount);
  }

  async launch({ commandPrefix = [], platform } = {}) {
    const redirection = ['sh', '-c', 'exec "$@" 2>>"$0"', this.logPath];
    this.driver = await spawnDevice({
      dataDirectory: this.dataDirectory,
      downloadDirectory: this.downloadDirectory,
      platform,
      commandPrefix: [...this.host.commandPrefix, ...redirection, ...commandPrefix],
    });
  }

  sendCommand(command, fields = {}) {
    this.driver.sendCommand({ command, ...fields });
  }

  waitForEvent(name, options) {
    return this.driver.waitForEvent(name, options);
  }

  async startReceiving() {
    this.sendCommand('startReceiving');
    const { ip, port } = await this.waitForEvent('receivingStarted');
    this.address = { ip, port };
  }

  listSourcePaths() {
    return readdirSync(this.sourceDirectory)
      .sort()
      .map((name) => this.getSourcePath(name));
  }

  getSourcePath(relativePath) {
    return join(this.sourceDirectory, relativePath);
  }

  getDownloadPath(relativePath = '') {
    return this.host.getOuterPath(join(this.downloadDirectory, relativePath));
  }

  listDownloads() {
    return listFiles(this.getDownloadPath());
  }

  hashDownloads() {
    return hashFiles(this.getDownloadPath());
  }

  hashSources(paths) {
    return hashFiles(this.sourceDirectory, paths);
  }

  readLog() {
    return readFileSync(this.logPath, 'utf8');
  }
}
