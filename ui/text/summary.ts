import { formatCount } from './plural';

export const summary = {
  doneTitle: {
    send: (contentCount: string) => `${contentCount} sent`,
    receive: (contentCount: string) => `${contentCount} received`,
  },
  peer: { send: (name: string) => `To ${name}`, receive: (name: string) => `From ${name}` },
  sizeAndTime: (size: string, time: string) => `${size} in ${time}`,
  connectionLost: (name: string) => `The connection to ${name} was lost.`,
  cancelledTitle: 'Transfer cancelled',
  cancelledLocally: 'You cancelled the transfer.',
  cancelledByPeer: (name: string) => `${name} cancelled the transfer.`,
  declinedTitle: (name: string) => `${name} declined`,
  declinedMessage: 'Nothing was sent. If that was a mistake, you can ask again.',
  noAnswerTitle: (name: string) => `No answer from ${name}`,
  noAnswerMessage: 'Nobody accepted within 2 minutes. Have someone at that device, then try again.',
  busyTitle: (name: string) => `${name} is busy`,
  busyMessage: 'It’s in the middle of another transfer. Try again when that has finished.',
  askToResend: (name: string) => `To get what’s missing, send it again from ${name}.`,
  freeUpSpace: (name: string) => `Free up space on this device, then send again from ${name}.`,
  unfinishedHeading: { send: 'Not sent', receive: 'Not received' },
  doneHeading: { send: 'Sent', receive: 'Saved' },
  savedTo: (directoryLabel: string) => `Saved to ${directoryLabel}`,
  sendRemaining: (count: number) => `Send the remaining ${formatCount(count)}`,
  sendAgain: 'Send again',
  scanAgain: 'Scan again',
  viewReceivedFiles: 'View received files',
};
