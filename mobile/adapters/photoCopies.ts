import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-image-picker copies the picked items. Nothing else writes there. */
function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'ImagePicker');
}

export function isPhotoCopy(uri: string): boolean {
  return uri.startsWith(getCopyDirectory().uri);
}

export function listPhotoCopyNames(): string[] {
  const directory = getCopyDirectory();
  return directory.exists ? directory.list().map((copy) => copy.name) : [];
}

/** The system may already have purged the copy. */
export function deletePhotoCopy(name: string): void {
  const copy = new File(getCopyDirectory(), name);
  if (copy.exists) copy.delete();
}

export function deletePhotoCopiesExcept(keptNames: ReadonlySet<string>): void {
  for (const name of listPhotoCopyNames()) {
    if (!keptNames.has(name)) deletePhotoCopy(name);
  }
}
