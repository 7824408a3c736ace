import { convertToBytes, convertToText, type DownloadStorage } from '@sidehop/core';

import { MODIFIED_AT } from '../support/diskFiles';
import { type CreateFixture, expectErrorCode, registerFixture } from './fixture';

interface DownloadStorageFixture {
  downloadStorage: DownloadStorage;
  /** An empty or missing directory. The default is the platform's download directory. */
  downloadDir?: string;
  /** The relative path of every file below that directory, `.part` files included. */
  listFiles: () => string[] | Promise<string[]>;
}

/** Where Android's providers differ from a file system. */
interface ProviderTraits {
  choosesOwnSuffix?: boolean;
  keepsModificationTime?: boolean;
}

export function describeDownloadStorageContract(
  name: string,
  createFixture: CreateFixture<DownloadStorageFixture>,
  { choosesOwnSuffix = false, keepsModificationTime = true }: ProviderTraits = {},
) {
  describe(`DownloadStorage contract: ${name}`, () => {
    const fixture = registerFixture(createFixture);
    let storage: DownloadStorage;
    let rootUri: string;
    let partCount = 0;

    beforeEach(async () => {
      storage = fixture.downloadStorage;
      rootUri = (await storage.openRoot(fixture.downloadDir ?? '')).uri;
    });

    const listFiles = async () => [...(await fixture.listFiles())].sort();
    const readText = async (uri: string) => convertToText(await storage.readFile(uri, 100));

    function createFile(fileName: string, text: string, overrides = {}) {
      return {
        directoryUri: rootUri,
        partName: `sidehop-a1-${partCount++}.part`,
        name: fileName,
        modifiedAt: null,
        chunks: [...text].map((character) => convertToBytes(character)),
        ...overrides,
      };
    }

    async function writePart({ directoryUri, partName, chunks }) {
      const part = await storage.createPart({ directoryUri, partName });
      if (chunks.length > 0) await part.write(chunks.slice(0, 1));
      if (chunks.length > 1) await part.write(chunks.slice(1));
      return part;
    }

    async function saveThroughPart(file) {
      const part = await writePart(file);
      const result = await part.commit({ name: file.name, modifiedAt: file.modifiedAt });
      if (result.status !== 'saved') await part.abort();
      return result;
    }

    const saveInBatch = async (file) => (await storage.saveFiles([file]))[0];

    describe.each([
      ['commit', saveThroughPart],
      ['saveFiles', saveInBatch],
    ])('%s', (_methodName, saveFile) => {
      it.each([
        ['notes.txt', 'abc'],
        ['empty.txt', ''],
        ['Track #3.mp3', 'abc'],
        ['x%2Fy 100%.txt', 'abc'],
        ['año [🙂]^.png', 'abc'],
        [`${'n'.repeat(251)}.txt`, 'abc'],
      ])('saves %s and leaves no .part file', async (fileName, text) => {
        const result = await saveFile(createFile(fileName, text));

        expect(result).toEqual({ status: 'saved', uri: expect.any(String), name: fileName });
        expect(await readText(result.uri)).toBe(text);
        expect(await listFiles()).toEqual([fileName]);
      });

      it('never replaces an existing file', async () => {
        const first = await saveFile(createFile('photo.jpg', 'first'));

        const second = await saveFile(createFile('photo.jpg', 'second'));

        expect(second.status).toBe(choosesOwnSuffix ? 'saved' : 'nameTaken');
        expect(await readText(first.uri)).toBe('first');
        expect(await listFiles()).toEqual(
          choosesOwnSuffix ? [second.name, 'photo.jpg'].sort() : ['photo.jpg'],
        );
      });

      it('saves a file whose modification time the volume cannot hold', async () => {
        const file = createFile('photo.jpg', 'abc', { modifiedAt: Number.MAX_SAFE_INTEGER });

        expect((await saveFile(file)).status).toBe('saved');
      });

      if (keepsModificationTime) {
        it('sets the modification time', async () => {
          await saveFile(createFile('photo.jpg', 'abc', { modifiedAt: MODIFIED_AT }));

          expect(await storage.findFiles(rootUri, [['photo.jpg']])).toEqual([
            { size: 3, modifiedAt: MODIFIED_AT },
          ]);
        });
      }
    });

    it('returns the results of a batch in order', async () => {
      const texts = ['one', '', 'three'];

      const results = await storage.saveFiles(
        texts.map((text, index) => createFile(`${index}.txt`, text)),
      );

      expect(await Promise.all(results.map(({ uri }) => readText(uri)))).toEqual(texts);
    });

    it('gives a name to only one of several concurrent files', async () => {
      const files = ['a', 'b', 'c', 'd'].map((text) => createFile('photo.jpg', text));

      const results = await Promise.all(files.map(saveInBatch));

      expect(results.filter((result) => result.name === 'photo.jpg')).toHaveLength(1);
    });

    it('leaves the chunks of a batch usable', async () => {
      const chunk = Uint8Array.of(1, 2, 3);

      await saveInBatch(createFile('data.bin', '', { chunks: [chunk] }));

      expect([...chunk]).toEqual([1, 2, 3]);
    });

    it('deletes the .part file on abort', async () => {
      const part = await writePart(createFile('photo.jpg', 'abc'));

      await part.abort();

      expect(await listFiles()).toEqual([]);
    });

    it('merges into an existing directory', async () => {
      for (const fileName of ['a.jpg', 'b.jpg']) {
        const directoryUri = await storage.ensureDirectory(rootUri, 'Trip #1');
        await saveInBatch(createFile(fileName, 'abc', { directoryUri }));
      }

      expect(await listFiles()).toEqual(['Trip #1/a.jpg', 'Trip #1/b.jpg']);
    });

    if (!choosesOwnSuffix) {
      it('commits under another name after nameTaken', async () => {
        await saveInBatch(createFile('photo.jpg', 'first'));
        const part = await writePart(createFile('photo.jpg', 'second'));
        await part.commit({ name: 'photo.jpg', modifiedAt: null });

        const result = await part.commit({ name: 'photo (1).jpg', modifiedAt: null });

        expect(await readText(result.uri)).toBe('second');
      });

      it('returns null for a directory whose name a file has', async () => {
        await saveInBatch(createFile('Camera', 'abc'));

        expect(await storage.ensureDirectory(rootUri, 'Camera')).toBeNull();
      });
    }

    it('deletes the .part files of a prefix at any depth, and no other file', async () => {
      const directoryUri = await storage.ensureDirectory(rootUri, 'Camera');
      const parts = [
        await writePart(createFile('a.jpg', 'abc')),
        await writePart(createFile('b.jpg', 'abc', { directoryUri })),
      ];
      await storage.saveFiles([
        createFile('movie.part', 'abc'),
        createFile('sidehop-a1-notes.txt', 'abc'),
      ]);

      await storage.deleteParts(rootUri, 'sidehop-a1-');

      expect(await listFiles()).toEqual(['movie.part', 'sidehop-a1-notes.txt']);
      await Promise.allSettled(parts.map((part) => part.abort()));
    });

    it('finds regular files only', async () => {
      const directoryUri = await storage.ensureDirectory(rootUri, 'Camera');
      await saveInBatch(createFile('a.jpg', 'abc', { directoryUri }));
      const paths = [['Camera', 'a.jpg'], ['Camera'], ['Camera', 'b.jpg'], ['Other', 'a.jpg']];

      expect(await storage.findFiles(rootUri, paths)).toMatchObject([
        { size: 3 },
        null,
        null,
        null,
      ]);
    });

    it('reads at most maxBytes of a saved file', async () => {
      const { uri } = await saveInBatch(createFile('notes.txt', 'abcdef'));

      expect(convertToText(await storage.readFile(uri, 4))).toBe('abcd');
    });

    it('reports that a saved file exists', async () => {
      const { uri } = await saveInBatch(createFile('notes.txt', 'abc'));

      expect(await storage.hasFile(uri)).toBe(true);
    });

    describe('after deleteFile', () => {
      let uri: string;

      beforeEach(async () => {
        ({ uri } = await saveInBatch(createFile('notes.txt', 'abc')));
        await storage.deleteFile(uri);
      });

      it('reports that the file is missing', async () => {
        expect(await storage.hasFile(uri)).toBe(false);
      });

      it('rejects reading the file', async () => {
        await expectErrorCode(storage.readFile(uri, 100), 'file_missing');
      });

      it('ignores a second deletion', async () => {
        await expect(storage.deleteFile(uri)).resolves.toBeUndefined();
      });
    });
  });
}
