import type { EngineAdapters } from '../interfaces/engineAdapters';
import { joinPath } from '../protocol/relativePath';
import { addDirectorySuffix, addFileSuffix, sanitizeName } from './fileName';

type DirectoryAdapters = Pick<EngineAdapters, 'downloadStorage' | 'platform'>;

/** Names that differ only in case collide on most volumes, so they do on all. */
function getCollisionKey(name: string): string {
  return name.toLowerCase();
}

/** A directory that one session writes to, with the names that the session has used in it. */
export class OutputDirectory {
  private readonly children = new Map<string, Promise<OutputDirectory>>();
  private readonly reservedKeys = new Set<string>();
  private readonly nextSuffixNumbers = new Map<string, number>();

  constructor(
    private readonly adapters: DirectoryAdapters,
    readonly uri: string,
    /** The path on disk below the download directory. */
    readonly savedPath: string,
  ) {}

  /** Creates, or merges into, the directory at a validated `directoryPath` below this one. */
  async openDescendant(directoryPath: string): Promise<OutputDirectory> {
    if (directoryPath === '') return this;
    const separatorIndex = directoryPath.indexOf('/');
    if (separatorIndex === -1) return this.openChild(directoryPath);
    const child = await this.openChild(directoryPath.slice(0, separatorIndex));
    return child.openDescendant(directoryPath.slice(separatorIndex + 1));
  }

  /** Returns a legal name that this session has not used here. Each call returns a new one. */
  reserveFileName(segment: string): string {
    return this.reserveName(sanitizeName(segment, this.adapters.platform), addFileSuffix);
  }

  private openChild(segment: string): Promise<OutputDirectory> {
    const name = sanitizeName(segment, this.adapters.platform);
    const key = getCollisionKey(name);
    const child = this.children.get(key) ?? this.createChild(name);
    this.children.set(key, child);
    return child;
  }

  private async createChild(preferredName: string): Promise<OutputDirectory> {
    const name = this.reserveName(preferredName, addDirectorySuffix);
    const uri = await this.adapters.downloadStorage.ensureDirectory(this.uri, name);
    if (uri === null) return this.createChild(preferredName);
    return new OutputDirectory(this.adapters, uri, joinPath(this.savedPath, name));
  }

  private reserveName(preferredName: string, addSuffix: typeof addFileSuffix): string {
    const preferredKey = getCollisionKey(preferredName);
    let suffixNumber = this.nextSuffixNumbers.get(preferredKey) ?? 0;
    let name = addSuffix(preferredName, suffixNumber);
    while (this.reservedKeys.has(getCollisionKey(name))) {
      suffixNumber += 1;
      name = addSuffix(preferredName, suffixNumber);
    }
    this.reservedKeys.add(getCollisionKey(name));
    if (suffixNumber > 0) this.nextSuffixNumbers.set(preferredKey, suffixNumber + 1);
    return name;
  }
}
