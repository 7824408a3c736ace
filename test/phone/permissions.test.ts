import './native/fileFakes';
import { notificationCenter } from './native/notifee';

import { PermissionsAndroid, Platform } from 'react-native';

import { createPhonePermissions } from '../../mobile/services/permissions';
import { phoneSystem, resetPhoneSystem } from './native/sidehopNative';

const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;

let permissions;

beforeEach(() => {
  resetPhoneSystem();
  permissions = createPhonePermissions();
});

it('reports notifications as undetermined before the first request', async () => {
  notificationCenter.authorizationStatus = Platform.OS === 'ios' ? NOT_DETERMINED : DENIED;

  expect(await permissions.getStatus('notifications')).toBe('undetermined');
});

it('reports a permission that the system does not require as granted', async () => {
  const kind = Platform.OS === 'ios' ? 'photos' : 'localNetwork';

  expect(await permissions.requestPermission(kind)).toBe('granted');
});

const notifications = {
  kind: 'notifications',
  setAllowed(isAllowed) {
    notificationCenter.authorizationStatus = isAllowed ? AUTHORIZED : DENIED;
  },
};

const localNetwork = {
  kind: 'localNetwork',
  setAllowed(isAllowed) {
    phoneSystem.isLocalNetworkAllowed = isAllowed;
  },
};

const photos = {
  kind: 'photos',
  setAllowed(isAllowed) {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isAllowed);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(isAllowed ? 'granted' : 'denied');
  },
};

describe.each([notifications, Platform.OS === 'ios' ? localNetwork : photos])(
  '$kind',
  ({ kind, setAllowed }) => {
    it.each([
      { isAllowed: true, expected: 'granted' },
      { isAllowed: false, expected: 'denied' },
    ])('resolves a request with $expected', async ({ isAllowed, expected }) => {
      setAllowed(isAllowed);

      expect(await permissions.requestPermission(kind)).toBe(expected);
    });

    it('stays denied after a refusal', async () => {
      setAllowed(false);

      await permissions.requestPermission(kind);

      expect(await permissions.getStatus(kind)).toBe('denied');
    });

    it('becomes granted when the user allows it in the system settings', async () => {
      setAllowed(false);
      await permissions.requestPermission(kind);

      setAllowed(true);

      expect(await permissions.getStatus(kind)).toBe('granted');
    });
  },
);

if (Platform.OS === 'ios') {
  it('does not trigger the Local Network prompt to read its status', async () => {
    expect(await permissions.getStatus('localNetwork')).toBe('undetermined');
    expect(phoneSystem.hasProbedLocalNetwork).toBe(false);
  });
}
