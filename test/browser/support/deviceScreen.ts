import type { PreviewDevice } from '@sidehop/dev/preview/server/device';
import type { Frame, Locator } from 'playwright-core';
import { expect } from 'vitest';

import { hashFiles } from '../../support/diskFiles';
import { findSeriousViolations } from './accessibility';

type Role = Parameters<Frame['getByRole']>[0];
type Name = string | RegExp;

export const WAIT_OPTIONS = { timeout: 30_000 };

/** One device's screen. Controls are found by role and label, and every expectation runs axe-core. */
export class DeviceScreen {
  readonly frame: Frame;
  readonly device: PreviewDevice;

  constructor(frame: Frame, device: PreviewDevice) {
    this.frame = frame;
    this.device = device;
  }

  get page() {
    return this.frame.page();
  }

  get state() {
    return this.device.engine.getState();
  }

  getByRole(role: Role, name?: Name): Locator {
    return this.frame.getByRole(role, { name, exact: true });
  }

  /** Polls, because text that is still fading in has too little contrast. */
  async expectAccessible(): Promise<void> {
    await expect.poll(() => findSeriousViolations(this.frame), WAIT_OPTIONS).toEqual([]);
  }

  async expectRole(role: Role, name?: Name): Promise<void> {
    await this.expectVisible(this.getByRole(role, name));
  }

  async expectText(text: Name): Promise<void> {
    await this.expectVisible(
      this.frame.getByText(text, { exact: true }).filter({ visible: true }).first(),
    );
  }

  /** Waits until the rows of `role` that show a file size are exactly those named `expectedNames`. */
  async expectFileRows(expectedNames: string[], role: Role = 'button'): Promise<void> {
    // A virtualized list reuses its elements, so only their positions tell the order.
    const listNames = () =>
      this.getByRole(role, /, [\d.]+ [KMG]?B\b/).evaluateAll((rows) =>
        rows
          .sort((upper, lower) => upper.getBoundingClientRect().y - lower.getBoundingClientRect().y)
          .map((row) => row.ariaLabel.split(', ')[0]),
      );
    await expect.poll(listNames, WAIT_OPTIONS).toEqual(expectedNames);
    await this.expectAccessible();
  }

  async press(name: Name, role: Role = 'button'): Promise<void> {
    await (await this.waitForElement(this.getByRole(role, name))).click();
  }

  /** Holds the pointer on a row until its menu opens, then chooses `itemName`. */
  async chooseFromMenu(rowName: Name, itemName: string): Promise<void> {
    await this.getByRole('button', rowName).hover();
    await this.page.mouse.down();
    await this.getByRole('menuitem', itemName).waitFor();
    await this.page.mouse.up();
    await this.press(itemName, 'menuitem');
  }

  async openTab(name: string): Promise<void> {
    await this.press(name, 'tab');
  }

  async typeText(label: string, text: string): Promise<void> {
    await (await this.waitForElement(this.getByRole('textbox', label))).fill(text);
  }

  /** Presses a tile of File Select, and answers the browser's chooser with `paths`. */
  async pickPaths(tileName: 'Files' | 'Folder' | 'Photos', paths: string[]): Promise<void> {
    // Chromium lists a chosen directory only for the active tab.
    await this.page.bringToFront();
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(new RegExp(`^${tileName}`)),
    ]);
    await chooser.setFiles(paths);
  }

  /** The fingerprint or PIN that the screen shows, in lower case and without spaces. */
  async readCode(label: 'Fingerprint' | 'PIN'): Promise<string> {
    const group = this.getByRole('group', new RegExp(`^${label} `));
    await this.expectVisible(group);
    const groupName = await group.getAttribute('aria-label');
    return groupName.slice(label.length).replaceAll(' ', '').toLowerCase();
  }

  hashDownloads(): Record<string, string> {
    return hashFiles(this.device.defaultDownloadDirectory);
  }

  private async expectVisible(locator: Locator): Promise<void> {
    await this.waitForElement(locator);
    await this.expectAccessible();
  }

  private async waitForElement(locator: Locator): Promise<Locator> {
    try {
      await locator.waitFor();
      return locator;
    } catch (cause) {
      const snapshot = await this.frame.locator('body').ariaSnapshot();
      throw new Error(`${this.device.id} does not show ${locator}. It shows:\n${snapshot}`, {
        cause,
      });
    }
  }
}
