import { expect } from 'vitest';

import { WAIT_OPTIONS } from './support/deviceScreen';
import { runEarlierTransfer } from './support/earlierTransfer';
import { it } from './support/fixtures';

async function expectFocus(screen, label) {
  const readFocusedLabel = () => screen.frame.evaluate('document.activeElement.ariaLabel');
  await expect.poll(readFocusedLabel, WAIT_OPTIONS).toBe(label);
}

it.for([
  ['Pixel 9, Device name', 'Device name'],
  ['Scan duration, 25 s', 'Scan duration'],
])('returns the focus to "%s" when its sheet closes', async ([rowLabel, title], { receiver }) => {
  await receiver.openTab('Settings');
  await receiver.getByRole('button', rowLabel).press('Enter');
  await receiver.expectRole('dialog', title);

  await receiver.getByRole('button', 'Close').press('Enter');

  await expectFocus(receiver, rowLabel);
});

it('opens the menu of a received file', async ({ preview, receiver }) => {
  await runEarlierTransfer(preview, { 'notes.txt': 100 });
  await receiver.openTab('Received Files');
  await receiver.getByRole('button', /^notes\.txt, /).press('Tab');
  await expectFocus(receiver, 'Actions for notes.txt');

  await receiver.page.keyboard.press('Enter');
  await receiver.expectRole('menu', 'notes.txt');
  await receiver.page.keyboard.press('Tab');

  await expectFocus(receiver, 'Share');
});
