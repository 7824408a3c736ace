import { describe, expect, it, vi } from 'vitest';

import { MAX_DISCOVERED_DEVICE_COUNT } from '../protocol/constants';
import { DeviceList } from './deviceList';

const peer = { fingerprint: 'a', name: 'Laptop', ip: '10.0.0.2', port: 48620 };
const movedPeer = { ...peer, ip: '10.0.0.3' };

const createDeviceList = () => new DeviceList({ getTime: () => 0 }, vi.fn());

function announceDevices(deviceList, deviceCount) {
  for (let index = 0; index < deviceCount; index++) {
    deviceList.recordAnnouncement({ ...peer, ip: '10.0.0.66', fingerprint: `forged-${index}` });
  }
}

describe('DeviceList', () => {
  it.each([
    [['recordAnnouncement', 'recordAnnouncement'], 'multicast'],
    [['recordProbeReply', 'recordProbeReply'], 'http'],
    [['recordAnnouncement', 'recordProbeReply'], 'both'],
    [['recordProbeReply', 'recordAnnouncement', 'recordProbeReply'], 'both'],
    [['recordProbeReply', 'recordProbeFailure'], 'http'],
  ])('merges %j into one device with the source %s', (methodNames, source) => {
    const deviceList = createDeviceList();

    for (const methodName of methodNames) deviceList[methodName](peer);

    expect(deviceList.listDevices()).toEqual([{ ...peer, source, seenAt: 0 }]);
  });

  it('keeps a confirmed name and address over announced ones', () => {
    const deviceList = createDeviceList();
    deviceList.recordProbeReply(peer);

    deviceList.recordAnnouncement({ ...movedPeer, name: 'Forged' });

    expect(deviceList.listDevices()).toMatchObject([peer]);
  });

  it('replaces an announced address with a confirmed one', () => {
    const deviceList = createDeviceList();
    deviceList.recordAnnouncement(movedPeer);

    deviceList.recordProbeReply(peer);

    expect(deviceList.listDevices()).toMatchObject([peer]);
  });

  it('keeps the first of two addresses that answer', () => {
    const deviceList = createDeviceList();
    deviceList.recordProbeReply(peer);

    deviceList.recordProbeReply(movedPeer);

    expect(deviceList.listDevices()).toMatchObject([peer]);
  });

  it('takes a second address once the first has failed', () => {
    const deviceList = createDeviceList();
    deviceList.recordProbeReply(peer);
    deviceList.recordProbeFailure(peer);

    deviceList.recordProbeReply(movedPeer);

    expect(deviceList.listDevices()).toMatchObject([movedPeer]);
  });

  it('drops a device when another certificate answers at its address', () => {
    const deviceList = createDeviceList();
    deviceList.recordProbeReply(peer);

    deviceList.recordProbeReply({ ...peer, fingerprint: 'b' });

    expect(deviceList.listDevices()).toMatchObject([{ fingerprint: 'b' }]);
  });

  it.each([256, 257])('lists 256 of %i announced devices', (deviceCount) => {
    const deviceList = createDeviceList();

    announceDevices(deviceList, deviceCount);

    expect(deviceList.listDevices()).toHaveLength(256);
  });

  it('keeps a confirmed device through a flood of announcements', () => {
    const deviceList = createDeviceList();
    deviceList.recordProbeReply(peer);

    announceDevices(deviceList, 1000);

    expect(deviceList.findDevice(peer.fingerprint)).toMatchObject(peer);
  });

  it('admits a confirmed device to a list that announcements have filled', () => {
    const deviceList = createDeviceList();
    announceDevices(deviceList, 1000);

    deviceList.recordProbeReply(peer);

    expect(deviceList.findDevice(peer.fingerprint)).toMatchObject(peer);
    expect(deviceList.listDevices()).toHaveLength(MAX_DISCOVERED_DEVICE_COUNT);
  });
});
