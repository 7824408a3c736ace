import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_HEAD_BYTES } from '../protocol/constants';
import { MessageReader } from './messageReader';

/** Delivers plain `Uint8Array`s, as a phone's socket does, cut to `chunkSizes` in rotation. */
function createReader(input, chunkSizes = [Infinity]) {
  const bytes = Uint8Array.from(Buffer.from(input));
  let offset = 0;
  let readCount = 0;
  async function read() {
    if (offset >= bytes.length) return null;
    const chunk = bytes.subarray(offset, offset + chunkSizes[readCount++ % chunkSizes.length]);
    offset += chunk.length;
    return [chunk];
  }
  return new MessageReader({ read }, 'REQUEST');
}

async function readMessage(reader) {
  const { target } = await reader.readHead();
  const chunks = [];
  while (reader.hasUnreadBody()) chunks.push(...(await reader.readBodyChunks()));
  return { target, body: Buffer.concat(chunks).toString('hex') };
}

function encodeRequest({ body, isChunked }, index) {
  const framing = isChunked ? 'Transfer-Encoding: chunked' : `Content-Length: ${body.length}`;
  const dataChunk = body.length > 0 ? [`${body.length.toString(16)}\r\n`, body, '\r\n'] : [];
  const bodyParts = isChunked ? [...dataChunk, '0\r\n\r\n'] : [body];
  const parts = [`PUT /${index} HTTP/1.1\r\n${framing}\r\n\r\n`, ...bodyParts];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function createHeadOfLength(byteCount) {
  return `${'GET /long HTTP/1.1\r\nX: '.padEnd(byteCount - 4, 'a')}\r\n\r\n`;
}

describe('MessageReader', () => {
  it('reads the same pipelined messages wherever the stream is split', async () => {
    const requestsArbitrary = fc.array(
      fc.record({ body: fc.uint8Array({ maxLength: 300, size: 'max' }), isChunked: fc.boolean() }),
    );
    const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 });
    const property = fc.asyncProperty(
      requestsArbitrary,
      chunkSizesArbitrary,
      async (requests, chunkSizes) => {
        const reader = createReader(Buffer.concat(requests.map(encodeRequest)), chunkSizes);
        for (const [index, { body }] of requests.entries()) {
          const expected = { target: `/${index}`, body: Buffer.from(body).toString('hex') };
          expect(await readMessage(reader)).toEqual(expected);
        }
      },
    );
    await fc.assert(property, { seed: 48620, numRuns: 300 });
  });

  it.each([{ isChunked: false }, { isChunked: true }])(
    'does not count a large body as a head (isChunked: $isChunked)',
    async ({ isChunked }) => {
      const reader = createReader(encodeRequest({ body: new Uint8Array(500_000), isChunked }, 0));
      expect((await readMessage(reader)).body).toHaveLength(1_000_000);
    },
  );

  it('accepts a head of exactly the limit behind a body', async () => {
    const reader = createReader(
      `PUT / HTTP/1.1\r\nContent-Length: 3\r\n\r\nabc${createHeadOfLength(MAX_HEAD_BYTES)}`,
    );
    await readMessage(reader);
    expect((await reader.readHead()).target).toBe('/long');
  });

  it.each([
    {
      title: 'a head one byte over the limit',
      input: createHeadOfLength(MAX_HEAD_BYTES + 1),
      code: 'request_too_large',
    },
    {
      title: 'endless blank lines',
      input: '\r\n'.repeat(MAX_HEAD_BYTES),
      code: 'request_too_large',
    },
    {
      title: 'an endless chunk size',
      input: `PUT / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n${'0'.repeat(50_000)}`,
      code: 'request_too_large',
    },
    { title: 'a malformed request line', input: 'hello\r\n\r\n', code: 'invalid_request' },
    {
      title: 'a negative Content-Length',
      input: 'PUT / HTTP/1.1\r\nContent-Length: -1\r\n\r\n',
      code: 'invalid_request',
    },
    {
      title: 'a body that is cut off',
      input: 'PUT / HTTP/1.1\r\nContent-Length: 9\r\n\r\nabc',
      code: 'connection_lost',
    },
  ])('rejects $title with $code', async ({ input, code }) => {
    await expect(readMessage(createReader(input))).rejects.toMatchObject({ code });
  });
});
