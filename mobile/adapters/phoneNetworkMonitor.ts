import type { Clock, NetworkInterface, NetworkMonitor } from '@sidehop/core';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

import { sidehopNative } from '../modules/sidehop-native';

/** Neither system has a public event for this device's hotspot starting or stopping. */
const POLL_INTERVAL_MS = 2000;

export function createPhoneNetworkMonitor(clock: Clock): NetworkMonitor {
  const listeners = new Set<() => void>();
  // Never removed: on iOS, expo-network cannot restart its monitor after the last listener leaves.
  addNetworkStateListener(() => listeners.forEach((onChange) => onChange()));
  return {
    listInterfaces,
    subscribe(onChange) {
      listeners.add(onChange);
      const stopPolling = startPolling(clock, onChange);
      return () => {
        listeners.delete(onChange);
        stopPolling();
      };
    },
  };
}

/** Binds first, so that a socket opened for a listed interface is routed over it. */
async function listInterfaces(): Promise<NetworkInterface[]> {
  if (Platform.OS === 'android') await sidehopNative.bindToLan();
  return sidehopNative.listInterfaces();
}

function startPolling(clock: Clock, onTick: () => void): () => void {
  let timer = clock.startTimer(POLL_INTERVAL_MS, handleTick);
  function handleTick() {
    timer = clock.startTimer(POLL_INTERVAL_MS, handleTick);
    onTick();
  }
  return () => timer.cancel();
}
