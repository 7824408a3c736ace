export const trust = {
  title: (name: string) => `Trust ${name}?`,
  newDevice: 'You haven’t connected before.',
  untrustedDevice: 'You stopped trusting this device.',
  compareFingerprint: {
    send: (name: string) =>
      `Check that this fingerprint matches the one on ${name}’s Receive screen.`,
    receive: (name: string) =>
      `It wants to send you files. Check that this fingerprint matches the one on ${name}’s screen.`,
  },
  confirm: 'Trust',
  changedTitle: (name: string) => `${name}’s identity changed`,
  changedWarning: (date: string) =>
    `This isn’t the fingerprint you trusted on ${date}. Sidehop may have been reinstalled there, or another device may be using its name.`,
  newFingerprint: 'New fingerprint',
  confirmChanged: 'Trust new identity',
};
