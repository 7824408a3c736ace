import { formatPlural } from './plural';

export const transfer = {
  connectingMessage: 'Sending your request…',
  waitingTitle: (name: string) => `Waiting for ${name}`,
  waitingMessage: 'Accept the request there to continue.',
  pinTitle: 'Enter the PIN',
  pinSubtitle: (name: string) => `It’s showing on ${name}.`,
  pinLabel: 'PIN',
  checkingPin: 'Checking…',
  wrongPin: (attemptCount: number) =>
    formatPlural(attemptCount, {
      one: 'Wrong PIN. # attempt left.',
      other: 'Wrong PIN. # attempts left.',
    }),
  lockedSubtitle: (name: string) => `Check the PIN on ${name}.`,
  tryAgainIn: 'Try again in',
  progressTitle: {
    send: (name: string) => `Sending to ${name}`,
    receive: (name: string) => `Receiving from ${name}`,
  },
  overallProgress: 'Overall progress',
  percentage: (percentage: number) => `${percentage}%`,
  speed: 'Speed',
  remaining: 'Remaining',
  unknownTime: '–',
  files: 'Files',
  showFinished: 'Show finished',
  hideFinished: 'Hide finished',
  itemStatuses: { queued: 'Waiting', done: 'Done', failed: 'Failed', cancelled: 'Cancelled' },
  savedAs: (path: string) => `Saved as ${path}`,
  reconnecting: {
    title: 'Reconnecting…',
    message: 'The connection dropped. The transfer will carry on from where it stopped.',
  },
  hide: 'Hide transfer',
  show: (description: string) => `Show transfer: ${description}`,
  cancelConfirmation: {
    title: 'Cancel this transfer?',
    message: 'Files that have fully arrived are kept. The rest won’t be transferred.',
    confirmLabel: 'Cancel transfer',
    cancelLabel: 'Keep going',
  },
};
