import { setInterfaces } from './native/fileFakes';

import { systemClock } from '@sidehop/core';
import { Platform } from 'react-native';

import { createPhoneNetworkMonitor } from '../../mobile/adapters/phoneNetworkMonitor';
import { describeNetworkMonitorContract } from '../contracts/networkMonitor';
import { phoneSystem, resetPhoneSystem } from './native/sidehopNative';

const WIFI = { name: 'wlan0', ip: '192.168.1.20', prefixLength: 24, kind: 'wifi' };
const CELLULAR = { name: 'rmnet0', ip: '10.64.3.9', prefixLength: 30, kind: 'cellular' };

beforeEach(resetPhoneSystem);

describeNetworkMonitorContract(Platform.OS, () => ({
  networkMonitor: createPhoneNetworkMonitor(systemClock),
  setIp: (ip) => setInterfaces(ip ? [{ ...WIFI, ip }] : []),
}));

describe('a subscriber', () => {
  const onChange = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    jest.useFakeTimers();
    unsubscribe = createPhoneNetworkMonitor(systemClock).subscribe(onChange.mockClear());
  });

  afterEach(() => {
    unsubscribe();
    jest.useRealTimers();
  });

  it('is called at once when the phone joins a network', () => {
    setInterfaces([WIFI]);

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('is called every 2 s, because a hotspot starts without an event', () => {
    jest.advanceTimersByTime(4000);

    expect(onChange).toHaveBeenCalledTimes(2);
  });

  it('leaves no timer after it unsubscribes', () => {
    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});

if (Platform.OS === 'android') {
  it('binds to Wi-Fi before it lists Wi-Fi beside mobile data', async () => {
    setInterfaces([CELLULAR, WIFI]);

    await createPhoneNetworkMonitor(systemClock).listInterfaces();

    expect(phoneSystem.boundInterfaceName).toBe('wlan0');
  });
}
