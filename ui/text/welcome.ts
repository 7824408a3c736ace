export const welcome = {
  greeting: 'Welcome to',
  anyDevice: {
    title: 'Any device, any file',
    message: 'Send photos, videos and whole folders between phones and computers.',
  },
  speed: { title: 'As fast as your Wi-Fi', message: 'No cables, no internet, no size limit.' },
  privacy: {
    title: 'Private',
    message: 'Files go straight to the other device, encrypted. No account and no ads.',
  },
  permissionNotice:
    'Next, Sidehop asks to use your local network so it can find your other devices.',
  continue: 'Continue',
};
