import type { EngineContext } from '../engine/context';

/** Counts the users of each picked source, and releases it after the last one. */
export class SourceLeases {
  private readonly leaseCounts = new Map<string, number>();

  constructor(private readonly context: EngineContext) {}

  acquireSources(uris: string[]): void {
    for (const uri of uris) this.leaseCounts.set(uri, (this.leaseCounts.get(uri) ?? 0) + 1);
  }

  async releaseSources(uris: string[]): Promise<void> {
    await Promise.all(uris.map((uri) => this.releaseSource(uri)));
  }

  private async releaseSource(uri: string): Promise<void> {
    const leaseCount = (this.leaseCounts.get(uri) ?? 0) - 1;
    if (leaseCount > 0) {
      this.leaseCounts.set(uri, leaseCount);
      return;
    }
    this.leaseCounts.delete(uri);
    await this.context.adapters.fileSource.releaseSource(uri).catch(this.context.reportError);
  }
}
