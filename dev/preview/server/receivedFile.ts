import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { getMimeType, type Engine, type ReceivedFile } from '@sidehop/core';

import { HttpError, type Exchange } from '../loopbackServer';

/** A document under this policy runs no script, loads nothing and has an origin of its own. */
const SANDBOX_POLICY = "sandbox; default-src 'none'; img-src data:; style-src 'unsafe-inline'";
/** The browser's own viewers for these types do not work in a sandbox. */
const VIEWER_TYPE_PATTERN = /^((audio|video)\/[\w.-]+|application\/pdf)$/;

/** Looks the file up in the history, so that no request can name a path. */
async function findReceivedFile(engine: Engine, query: URLSearchParams): Promise<ReceivedFile> {
  const { rows } = await engine.queryReceivedFiles(
    { category: null, searchText: query.get('name') ?? '' },
    { offset: 0, limit: Number.MAX_SAFE_INTEGER },
  );
  const file = rows.find(({ id }) => id === query.get('id'));
  if (!file) throw new HttpError(404, `No received file has the id "${query.get('id')}".`);
  return file;
}

export async function sendReceivedFile(engine: Engine, { url, response }: Exchange): Promise<void> {
  const file = await findReceivedFile(engine, url.searchParams);
  const mimeType = getMimeType(file.name);
  const encodedName = encodeURIComponent(file.name).replaceAll("'", '%27');
  response.writeHead(200, {
    'Content-Type': mimeType.startsWith('text/') ? `${mimeType}; charset=utf-8` : mimeType,
    'Content-Length': (await stat(file.localUri)).size,
    'Content-Disposition': `inline; filename*=UTF-8''${encodedName}`,
    ...(!VIEWER_TYPE_PATTERN.test(mimeType) && { 'Content-Security-Policy': SANDBOX_POLICY }),
  });
  await pipeline(createReadStream(file.localUri), response);
}
