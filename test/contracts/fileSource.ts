import { convertToBytes, convertToText, type FileSource, type SourceReader } from '@sidehop/core';

import { MODIFIED_AT } from '../support/diskFiles';
import { type CreateFixture, expectErrorCode, registerCleanup, registerFixture } from './fixture';

/** Paths are relative, with `/` separators. Missing parent directories are created. */
interface FileSourceFixture {
  fileSource: FileSource;
  /** Creates the file, or rewrites it in place. */
  writeFile: (path: string, bytes: Uint8Array, modifiedAt: number) => unknown;
  createDirectory: (path: string) => unknown;
  deleteFile: (path: string) => unknown;
  /** The URI that a picker returns for `path`. */
  getUri: (path: string) => string;
}

async function readToEnd(reader: SourceReader, bufferSize: number) {
  const texts = [];
  const buffer = new Uint8Array(bufferSize);
  for (let bytes = await reader.read(buffer); bytes.length > 0; bytes = await reader.read(buffer)) {
    texts.push(convertToText(bytes));
  }
  return texts;
}

export function describeFileSourceContract(
  name: string,
  createFixture: CreateFixture<FileSourceFixture>,
) {
  describe(`FileSource contract: ${name}`, () => {
    const closeAfterTest = registerCleanup();
    const fixture = registerFixture(createFixture);
    const writeText = (path: string, text: string, modifiedAt = MODIFIED_AT) =>
      fixture.writeFile(path, convertToBytes(text), modifiedAt);
    const listSource = (path: string) => fixture.fileSource.listSource(fixture.getUri(path));

    async function pickFile(path: string, text: string) {
      await writeText(path, text);
      return (await listSource(path)).files[0];
    }

    async function openFile(path: string, text: string, offset = 0) {
      const { uri } = await pickFile(path, text);
      return closeAfterTest(await fixture.fileSource.openFile(uri, offset));
    }

    async function readTexts(files) {
      const contents = await fixture.fileSource.readFiles(files);
      return contents.map((content) => content && convertToText(content.bytes));
    }

    it('lists a picked file', async () => {
      await writeText('notes.txt', 'abc');

      expect(await listSource('notes.txt')).toEqual({
        kind: 'file',
        name: 'notes.txt',
        files: [
          { uri: expect.any(String), segments: ['notes.txt'], size: 3, modifiedAt: MODIFIED_AT },
        ],
        emptyDirectories: [],
        linkCount: 0,
        unreadableCount: 0,
      });
    });

    it("lists a directory's files under the directory's name", async () => {
      await writeText('site/index.html', 'a');
      await writeText('site/css/main.css', 'bc');

      const { kind, files } = await listSource('site');

      expect(kind).toBe('directory');
      expect(files.map(({ segments }) => segments.join('/')).sort()).toEqual([
        'site/css/main.css',
        'site/index.html',
      ]);
    });

    it('lists only the innermost empty directories', async () => {
      await writeText('site/index.html', 'a');
      await fixture.createDirectory('site/logs');
      await fixture.createDirectory('site/tmp/a');

      const { emptyDirectories } = await listSource('site');

      expect(emptyDirectories.map((segments) => segments.join('/')).sort()).toEqual([
        'site/logs',
        'site/tmp/a',
      ]);
    });

    it('lists a picked directory that is empty', async () => {
      await fixture.createDirectory('empty');

      expect(await listSource('empty')).toMatchObject({ files: [], emptyDirectories: [['empty']] });
    });

    it.each(['Track #3.mp3', '100%.txt', 'x%2Fy.txt', 'año 🙂.png', '[a]^b.txt', '.env'])(
      'lists and reads a file named %s',
      async (fileName) => {
        await writeText(`music/${fileName}`, 'abc');

        const { files } = await listSource('music');

        expect(files).toMatchObject([{ segments: ['music', fileName] }]);
        expect(await readTexts(files)).toEqual(['abc']);
      },
    );

    it('rejects the listing of a missing source', async () => {
      await expectErrorCode(listSource('missing.txt'), 'source_unreadable');
    });

    it.each([
      { text: 'abcdefgh', offset: 0, expected: ['abc', 'def', 'gh'] },
      { text: 'abcdefgh', offset: 4, expected: ['efg', 'h'] },
      { text: 'abcdefgh', offset: 8, expected: [] },
      { text: '', offset: 0, expected: [] },
    ])(
      'reads $text from offset $offset in buffer-sized chunks',
      async ({ text, offset, expected }) => {
        const reader = await openFile('notes.txt', text, offset);

        expect(await readToEnd(reader, 3)).toEqual(expected);
      },
    );

    it('rejects opening a deleted file', async () => {
      const { uri } = await pickFile('notes.txt', 'abc');

      await fixture.deleteFile('notes.txt');

      await expectErrorCode(fixture.fileSource.openFile(uri, 0), 'source_unreadable');
    });

    it('reports the current metadata of an open file', async () => {
      const reader = await openFile('notes.txt', 'abc');

      await writeText('notes.txt', 'abcde', MODIFIED_AT + 5000);

      expect(await reader.getMetadata()).toEqual({ size: 5, modifiedAt: MODIFIED_AT + 5000 });
    });

    it('rejects the metadata of an open file that was deleted', async () => {
      const reader = await openFile('notes.txt', 'abc');

      await fixture.deleteFile('notes.txt');

      await expectErrorCode(reader.getMetadata(), 'source_unreadable');
    });

    it('reads a batch in order, with null for an unreadable file', async () => {
      const files = [
        await pickFile('a', 'one'),
        await pickFile('b', 'two'),
        await pickFile('c', ''),
        await pickFile('d', 'four'),
      ];

      await fixture.deleteFile('b');

      expect(await readTexts(files)).toEqual(['one', null, '', 'four']);
    });

    it.each([
      { change: 'grown', newText: 'uvwxyz', expected: 'uvw' },
      { change: 'shrunk', newText: 'u', expected: 'u' },
    ])('reports the new size of a batched file that has $change', async ({ newText, expected }) => {
      const file = await pickFile('notes.txt', 'abc');
      await writeText('notes.txt', newText);

      const [{ bytes, metadata }] = await fixture.fileSource.readFiles([file]);

      expect(convertToText(bytes)).toBe(expected);
      expect(metadata).toEqual({ size: newText.length, modifiedAt: MODIFIED_AT });
    });

    it("keeps the user's file when its source is released", async () => {
      await pickFile('notes.txt', 'abc');

      await fixture.fileSource.releaseSource(fixture.getUri('notes.txt'));

      expect((await listSource('notes.txt')).files).toHaveLength(1);
    });
  });
}
