export const startup = {
  loading: 'Starting…',
  creatingIdentity: {
    title: 'Setting up this device',
    message:
      'Sidehop is creating the key that keeps your transfers private. This happens only once.',
  },
  failedTitle: 'Sidehop couldn’t start',
  tryAgain: 'Try again',
  crash: {
    title: 'Something went wrong',
    message: 'Sidehop ran into a problem. The files that you’ve received are safe.',
  },
  restart: 'Restart',
};
