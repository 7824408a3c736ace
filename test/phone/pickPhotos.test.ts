import './native/fileFakes';

import { convertToText } from '@sidehop/core';
import { Platform } from 'react-native';

import { createPhoneFileSource } from '../../mobile/adapters/phoneFileSource';
import { pickPhotos } from '../../mobile/services/pickPhotos';
import { expectErrorCode } from '../contracts/fixture';
import { listFiles } from '../support/diskFiles';
import { getSharedPath, phoneDisk, resetPhoneDisk, writeSharedFile } from './native/phoneDisk';
import { choosePaths } from './native/pickers';

let fileSource;

const countCopies = () => listFiles(phoneDisk.containerPath).length;

/** Each photo's content is its name. */
function pickNamedPhotos(names, onProgress = () => {}) {
  choosePaths(...names.map((name) => writeSharedFile(name, name)));
  return pickPhotos(onProgress);
}

beforeEach(() => {
  resetPhoneDisk();
  fileSource = createPhoneFileSource();
});

it.each(['IMG_0001.heic', 'IMG_0002.mov'])('keeps the name and the bytes of %s', async (name) => {
  const [source] = (await pickNamedPhotos([name])).sources;

  const [content] = await fileSource.readFiles([{ uri: source.uri, size: 100 }]);

  expect([source.name, convertToText(content.bytes)]).toEqual([name, name]);
});

it('reports progress before the items are ready', async () => {
  const onProgress = jest.fn();

  await pickNamedPhotos(['a.jpg'], onProgress);

  expect(onProgress.mock.calls[0]).toMatchObject([{ preparedCount: 0 }]);
});

it('resolves with nothing when the picker is cancelled', async () => {
  expect(await pickNamedPhotos([])).toEqual({ sources: [], failedCount: 0 });
});

it('leaves no copy after the sources are released', async () => {
  const { sources } = await pickNamedPhotos(['a.jpg', 'b.jpg']);

  for (const { uri } of sources) await fileSource.releaseSource(uri);

  expect(countCopies()).toBe(0);
  expect(listFiles(phoneDisk.sharedPath)).toEqual(['a.jpg', 'b.jpg']);
});

if (Platform.OS === 'ios') {
  it('reports progress while 2,000 items are prepared', async () => {
    const names = Array.from({ length: 2000 }, (_, index) => `${index}.jpg`);
    const onProgress = jest.fn();

    await pickNamedPhotos(names, onProgress);

    expect(onProgress).toHaveBeenCalledWith({ preparedCount: 1000, totalCount: 2000 });
    expect(onProgress).toHaveBeenLastCalledWith({ preparedCount: 2000, totalCount: 2000 });
  });

  it('deletes the copies that a crash left at the next launch', async () => {
    await pickNamedPhotos(['a.jpg']);

    createPhoneFileSource();

    expect(countCopies()).toBe(0);
  });

  describe('an item whose original is not available', () => {
    beforeEach(() => {
      phoneDisk.unreadablePaths.add(getSharedPath('broken.mov'));
    });

    it('is counted and left out', async () => {
      expect(await pickNamedPhotos(['broken.mov', 'a.jpg'])).toMatchObject({
        sources: [{ name: 'a.jpg' }],
        failedCount: 1,
      });
    });

    it('leaves no copy', async () => {
      await pickNamedPhotos(['broken.mov']);

      expect(countCopies()).toBe(0);
    });
  });

  describe('with space for one more copy', () => {
    beforeEach(async () => {
      await pickNamedPhotos(['earlier.jpg']);
      phoneDisk.freeBytes = 'a.jpg'.length;
    });

    it('rejects two photos with insufficient_storage', async () => {
      await expectErrorCode(pickNamedPhotos(['a.jpg', 'b.jpg']), 'insufficient_storage');
    });

    it('keeps only the copy of the earlier pick', async () => {
      await pickNamedPhotos(['a.jpg', 'b.jpg']).catch(() => {});

      expect(countCopies()).toBe(1);
    });
  });
}
