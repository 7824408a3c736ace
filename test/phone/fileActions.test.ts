import './native/fileFakes';

import { createPhoneDownloadStorage } from '../../mobile/adapters/phoneDownloadStorage';
import { openFile, shareFiles } from '../../mobile/services/fileActions';
import { expectErrorCode } from '../contracts/fixture';
import { resetPhoneDisk, updateApp } from './native/phoneDisk';
import { phoneSystem } from './native/sidehopNative';
import { viewer } from './native/viewers';
import { saveReceivedFile } from './receivedFile';

beforeEach(resetPhoneDisk);

it('shows a file from before an app update in the system viewer', async () => {
  const file = await saveReceivedFile('Invoice #3 100%.pdf', 'total');
  updateApp();

  expect(await openFile(file)).toBe(true);
  expect(viewer.text).toBe('total');
});

it('resolves with false when no app opens the type', async () => {
  expect(await openFile(await saveReceivedFile('model.blend'))).toBe(false);
});

it.each([
  { action: 'opening', runAction: openFile },
  { action: 'sharing', runAction: (file) => shareFiles([file]) },
])('rejects $action a file that was deleted', async ({ runAction }) => {
  const file = await saveReceivedFile('invoice.pdf');

  await createPhoneDownloadStorage().deleteFile(file.localUri);

  await expectErrorCode(runAction(file), 'file_missing');
});

it.each([
  { names: ['a.jpg'], mimeType: 'image/jpeg' },
  { names: ['a.jpg', 'b.jpg'], mimeType: 'image/jpeg' },
  { names: ['a.jpg', 'b.png'], mimeType: 'image/*' },
  { names: ['a.jpg', 'b.pdf'], mimeType: '*/*' },
])('shares $names in one sheet as $mimeType', async ({ names, mimeType }) => {
  const files = await Promise.all(names.map((name) => saveReceivedFile(name)));

  await shareFiles(files);

  expect(phoneSystem.shareSheet).toEqual({ uris: files.map((file) => file.localUri), mimeType });
});
