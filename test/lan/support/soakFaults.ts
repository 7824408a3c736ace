import { appendFileSync, rmSync, writeFileSync } from 'node:fs';

import { MIB } from '@sidehop/core';

export const VOLUME_BYTES = 96 * MIB;

function fillDisk({ receiver }) {
  const fillerPath = receiver.getDownloadPath('filler');
  try {
    writeFileSync(fillerPath, Buffer.alloc(VOLUME_BYTES));
  } catch (error) {
    if (error.code !== 'ENOSPC') throw error;
  }
  return () => rmSync(fillerPath);
}

function stopReceiving({ receiver }) {
  receiver.sendCommand('stopReceiving');
  return () => receiver.startReceiving();
}

function changeAddress({ sender: { host } }) {
  return host.setIp(host.ip === '192.168.77.98' ? '192.168.77.99' : '192.168.77.98');
}

/**
 * `applyFault` may return a function that ends the fault, which is called after the transfer. A
 * transfer completes despite a fault that `isRecoverable`. Those that cost many seconds have a low `weight`.
 */
export const SOAK_FAULTS = {
  none: { isRecoverable: true, weight: 4, applyFault: () => undefined },
  senderReset: {
    isRecoverable: true,
    weight: 8,
    applyFault: ({ sender }) => sender.host.resetConnections(),
  },
  receiverReset: {
    isRecoverable: true,
    weight: 8,
    applyFault: ({ receiver }) => receiver.host.resetConnections(),
  },
  packetLoss: {
    isRecoverable: true,
    weight: 4,
    applyFault: ({ sender }) => sender.host.dropPacketsFor(500),
  },
  addressChange: { isRecoverable: true, weight: 2, applyFault: changeAddress },
  cutLink: { weight: 1, applyFault: ({ sender }) => sender.host.dropPackets() },
  senderCancel: { weight: 6, applyFault: ({ sender }) => sender.sendCommand('cancelTransfer') },
  receiverCancel: {
    weight: 6,
    applyFault: ({ receiver }) => receiver.sendCommand('cancelTransfer'),
  },
  receiveModeOff: { weight: 3, applyFault: stopReceiving },
  fullDisk: { weight: 4, applyFault: fillDisk },
  sourceChange: { weight: 3, applyFault: ({ sourcePath }) => appendFileSync(sourcePath, 'x') },
  sourceDeletion: { weight: 3, applyFault: ({ sourcePath }) => rmSync(sourcePath) },
};
