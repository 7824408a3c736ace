import { formatCount, formatPlural } from './plural';

export const receive = {
  toggle: 'Ready to receive',
  visible: 'Visible on this network',
  hidden: 'Other devices can’t see you',
  notConnected: 'Not connected',
  savingTo: (directory: string) => `Saving to ${directory}`,
  networkLost: {
    title: 'You left the network',
    message: 'Receiving has stopped. Reconnect, then turn it on again.',
  },
  networkLostToast: 'You left the network, so receiving has stopped',
  stopConfirmation: {
    title: 'Stop receiving?',
    message: 'This cancels the running transfer. Files that have already arrived are kept.',
    confirmLabel: 'Stop receiving',
    cancelLabel: 'Keep receiving',
  },
  request: {
    label: (name: string) => `Incoming request from ${name}`,
    subtitle: 'wants to send you files',
    unverified: 'Unverified',
    unverifiedWarning:
      'This sender didn’t prove who it is, so its name and fingerprint could be made up. Accept only if you expect it.',
    conflict: {
      title: 'This may not be your saved device',
      message:
        'It uses the name or fingerprint of a device you know, but couldn’t prove that it is that device.',
    },
    storageWarning: (size: string, freeSpace: string) =>
      `This needs ${size}, and only ${freeSpace} is free. Free up space, or untick some files.`,
    skipExisting: (count: number) => `Skip ${formatCount(count)} you already have`,
    skipExistingDetail: 'Same name, size and date',
    offeredCount: (count: string) => `${count} offered`,
    selectedTotal: (count: string, size: string) => `${count} selected · ${size}`,
    declinesIn: (time: string) => `Declines automatically in ${time}`,
    accept: 'Accept',
    decline: 'Decline',
  },
  pin: {
    title: 'Enter this PIN',
    subtitle: (name: string) => `on ${name} to start the transfer.`,
    digitsLabel: (digits: string) => `PIN ${digits}`,
    remainingTime: 'Time left on the PIN',
    wrongAttempt: (count: number) =>
      `Wrong PIN entered. ${formatPlural(count, { one: '# attempt', other: '# attempts' })} left.`,
    outgoingPrompt: (name: string) => `To send your files, enter the PIN from ${name}.`,
    lockedSubtitle: (name: string) => `${name} has to wait, or you can cancel.`,
    lockedFor: (time: string) => `Next try in ${time}`,
    unavailableTitle: 'The PIN can’t be shown again',
    unavailableSubtitle: (name: string) =>
      `Sidehop never stores it. If ${name} doesn’t have it yet, cancel and send the files again.`,
  },
  ended: {
    timeoutTitle: 'You missed a request',
    timeoutMessage: (name: string) =>
      `${name} got no answer within 2 minutes. Ask the sender to try again.`,
    expiredMessage: (name: string) =>
      `It wasn’t entered on ${name} within 5 minutes. Ask the sender to try again.`,
    cancelledTitle: 'Request cancelled',
    cancelledMessage: (name: string) => `${name} cancelled before any file was sent.`,
  },
};
