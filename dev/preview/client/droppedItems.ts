import type { BrowserEntry, BrowserSource } from './upload';

/** `readEntries` returns at most 100 entries a call, and an empty batch at the end. */
async function readChildren(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const children: FileSystemEntry[] = [];
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return children;
    children.push(...batch);
  }
}

async function listEntries(entry: FileSystemEntry, relativePath: string): Promise<BrowserEntry[]> {
  if (entry.isFile) {
    const file = await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    );
    return [{ relativePath, file }];
  }
  const children = await readChildren(entry as FileSystemDirectoryEntry);
  if (children.length === 0) return [{ relativePath, file: null }];
  const listings = children.map((child) => listEntries(child, `${relativePath}/${child.name}`));
  return (await Promise.all(listings)).flat();
}

/** Must be called during the `drop` event, after which the browser empties `dataTransfer`. */
export function readDroppedSources(dataTransfer: DataTransfer): Promise<BrowserSource[]> {
  const roots = [...dataTransfer.items].flatMap((item) => item.webkitGetAsEntry() ?? []);
  return Promise.all(
    roots.map(async (root) => ({
      kind: root.isFile ? 'file' : 'directory',
      name: root.name,
      entries: await listEntries(root, root.name),
    })),
  );
}
