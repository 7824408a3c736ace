import { Platform } from 'react-native';

import { pickDirectories, pickDownloadDirectory, pickFiles } from '../../desktop/services/pickers';
import { nativeHostFake } from './native/nativeHost';

const NAME_CASES = Platform.select({
  windows: [
    { path: 'C:\\Users\\Zoë\\Trip 100% #1', name: 'Trip 100% #1' },
    { path: '\\\\nas\\photos', name: 'photos' },
    { path: '\\\\?\\D:\\very long\\path', name: 'path' },
    { path: 'E:\\', name: 'E' },
  ],
  macos: [
    { path: '/Users/zoë/Trip 100% #1', name: 'Trip 100% #1' },
    { path: '/Users/zoë/2026:07 a\\b', name: '2026:07 a\\b' },
    { path: '/Volumes/CARD/', name: 'CARD' },
  ],
});

it.each(NAME_CASES)('sends the directory $path as $name', async ({ path, name }) => {
  nativeHostFake.pickDirectories.mockResolvedValueOnce([{ path, kind: 'directory' }]);

  expect(await pickDirectories()).toEqual([{ uri: path, kind: 'directory', name }]);
});

it('sends a package that the file picker returns as a directory', async () => {
  nativeHostFake.pickFiles.mockResolvedValueOnce([{ path: '/Talk.key', kind: 'directory' }]);

  expect(await pickFiles()).toMatchObject([{ kind: 'directory' }]);
});

it('allows only one download directory to be picked', async () => {
  nativeHostFake.pickDirectories.mockResolvedValueOnce([{ path: '/Inbox', kind: 'directory' }]);

  expect(await pickDownloadDirectory()).toBe('/Inbox');
  expect(nativeHostFake.pickDirectories).toHaveBeenLastCalledWith(false);
});

it('returns no download directory when the picker is cancelled', async () => {
  expect(await pickDownloadDirectory()).toBeNull();
});
