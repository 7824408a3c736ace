import path from 'node:path';

import mime from 'mime';

import { PAGE_PATH, type BrowserBundle } from './bundle';
import {
  HttpError,
  startLoopbackServer,
  type Exchange,
  type LoopbackServer,
} from './loopbackServer';

/** Answers every path that has no extension with the page. */
export function sendBundleFile(bundle: BrowserBundle, { url, response }: Exchange): void {
  const filePath = path.posix.extname(url.pathname) === '' ? PAGE_PATH : url.pathname;
  const content = bundle.get(filePath);
  if (!content) throw new HttpError(404, `The bundle has no file "${filePath}".`);
  response.writeHead(200, { 'Content-Type': mime.getType(filePath) ?? 'application/octet-stream' });
  response.end(content);
}

export function serveBundle(
  bundle: BrowserBundle,
  preferredPort?: number,
): Promise<LoopbackServer> {
  return startLoopbackServer((exchange) => sendBundleFile(bundle, exchange), preferredPort);
}
