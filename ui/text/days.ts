export const days = {
  heading: { today: 'Today', yesterday: 'Yesterday' },
  inSentence: { today: 'today', yesterday: 'yesterday' },
};
