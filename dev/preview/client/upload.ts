import { SidehopError, type PickedSource } from '@sidehop/core';

import { getDeviceApiPath, type UploadResult } from '../api';
import { fetchJson } from './fetchJson';

/** A browser opens at most six connections to one host. */
const UPLOAD_CONCURRENCY = 6;

export interface BrowserEntry {
  /** Starts with the name of the picked file or directory. */
  relativePath: string;
  /** `null` for an empty directory. */
  file: File | null;
}

/** A picked or dropped file or directory. It has at least one entry. */
export interface BrowserSource extends Omit<PickedSource, 'uri'> {
  entries: BrowserEntry[];
}

async function uploadEntry(
  deviceId: string,
  sourceId: string,
  entry: BrowserEntry,
): Promise<string> {
  const { relativePath, file } = entry;
  const path = getDeviceApiPath(deviceId, 'upload', {
    sourceId,
    relativePath,
    kind: file ? 'file' : 'directory',
    modifiedAt: String(file?.lastModified ?? 0),
  });
  try {
    return (await fetchJson<UploadResult>(path, { method: 'PUT', body: file })).uri;
  } catch (cause) {
    throw new SidehopError('source_unreadable', `Cannot copy "${relativePath}".`, { cause });
  }
}

async function uploadSource(deviceId: string, source: BrowserSource): Promise<PickedSource> {
  const sourceId = crypto.randomUUID();
  const pendingEntries = source.entries.values();
  let uri = '';
  const uploadPendingEntries = async () => {
    for (const entry of pendingEntries) uri = await uploadEntry(deviceId, sourceId, entry);
  };
  await Promise.all(Array.from({ length: UPLOAD_CONCURRENCY }, uploadPendingEntries));
  return { uri, kind: source.kind, name: source.name };
}

/** The installed app reads files in place, so its screens have no state for this wait. */
function showStatus(textContent: string): HTMLElement {
  const status = Object.assign(document.createElement('output'), {
    className: 'upload-status',
    textContent,
  });
  return document.body.appendChild(status);
}

/** Copies `sources` to the preview server, where the device's engine can read them. */
export async function uploadSources(
  deviceId: string,
  sources: BrowserSource[],
  onProgress?: (uploadedCount: number) => void,
): Promise<PickedSource[]> {
  const pickedSources: PickedSource[] = [];
  for (const source of sources) {
    onProgress?.(pickedSources.length);
    const status = showStatus(`Reading ${source.name}…`);
    pickedSources.push(await uploadSource(deviceId, source).finally(() => status.remove()));
  }
  return pickedSources;
}
