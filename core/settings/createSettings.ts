import { z } from 'zod';

import { portSchema } from '../discovery/ipv4';
import type { EngineContext } from '../engine/context';
import { INITIAL_ENGINE_STATE } from '../engine/initialState';
import type { DownloadRoot } from '../interfaces/downloadStorage';
import type { RecordStore } from '../persistence/recordStore';
import { StoredValue } from '../persistence/storedValue';
import { MAX_SCAN_SECONDS, MIN_SCAN_SECONDS } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { Mutex } from '../support/async';
import type { Settings } from './types';

export const scanSecondsSchema = z.int().min(MIN_SCAN_SECONDS).max(MAX_SCAN_SECONDS);

const settingsSchema: z.ZodType<Settings> = z.object({
  downloadDir: z.string(),
  scanSeconds: scanSecondsSchema,
  port: portSchema,
  hasCompletedWelcome: z.boolean(),
});

export function createSettings(context: EngineContext, recordStore: RecordStore) {
  const { store, reportError } = context;
  const { downloadStorage } = context.adapters;
  // Keeps a slow result for the previous directory from replacing the current one's.
  const directoryMutex = new Mutex();
  const storedSettings = new StoredValue(recordStore, {
    key: 'settings',
    schema: settingsSchema,
    defaultValue: INITIAL_ENGINE_STATE.settings,
    onChange: (settings) => store.update({ settings }),
  });

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return storedSettings.updateValue((settings) => ({ ...settings, ...changes }));
  }

  async function publishDownloadRoot({ uri, label }: DownloadRoot): Promise<void> {
    const freeBytes = await downloadStorage.getFreeBytes(uri).catch(() => null);
    store.update({ downloadDirectory: { status: 'available', label, freeBytes } });
  }

  function openDownloadRoot(): Promise<DownloadRoot> {
    return directoryMutex.runExclusive(async () => {
      try {
        const root = await downloadStorage.openRoot(store.getState().settings.downloadDir);
        await publishDownloadRoot(root);
        return root;
      } catch (error) {
        store.update({ downloadDirectory: { status: 'unavailable' } });
        throw error;
      }
    });
  }

  function setDownloadDir(downloadDir: string): Promise<void> {
    return directoryMutex.runExclusive(async () => {
      const root = await downloadStorage.openRoot(downloadDir);
      await updateSettings({ downloadDir });
      await publishDownloadRoot(root);
    });
  }

  /** Resolves also for an unavailable directory, which the state then shows. */
  async function refreshDownloadDirectory(): Promise<void> {
    await openDownloadRoot().catch((error: unknown) => {
      if (!(error instanceof SidehopError)) reportError(error);
    });
  }

  return {
    commands: {
      completeWelcome: () => updateSettings({ hasCompletedWelcome: true }),
      setScanSeconds: (scanSeconds: number) => updateSettings({ scanSeconds }),
      setPort: (port: number) => updateSettings({ port }),
      setDownloadDir,
      refreshDownloadDirectory,
    },
    loadSettings: () => storedSettings.loadValue(),
    openDownloadRoot,
  };
}
