import { MAX_ENTRY_COUNT, MAX_TEXT_BYTES } from '@sidehop/core';

import { formatCount, formatPlural } from './plural';

export const fileSelect = {
  title: (name: string) => `Send to ${name}`,
  files: { title: 'Files', subtitle: 'Any type' },
  directory: { title: 'Folder', subtitle: 'With subfolders' },
  photos: { title: 'Photos', subtitle: 'And videos' },
  text: { title: 'Text', subtitle: 'Note or link' },
  emptyHint: 'Choose what to send. You can mix files, folders, photos and text.',
  dropHint: 'Choose what to send, or drop files and folders here.',
  itemCount: (count: number) => formatPlural(count, { one: '# item', other: '# items' }),
  measuring: 'Measuring…',
  sizeSoFar: (size: string) => `${size} so far`,
  notSendable: (reason: string) => `${reason}, so it won’t be sent`,
  remove: (name: string) => `Remove ${name}`,
  send: 'Send',
  sendContent: (contentCount: string) => `Send ${contentCount}`,
  preparingPhotos: 'Preparing photos',
  photosDenied: {
    title: 'Allow access to your photos',
    message:
      'Sidehop needs it only to send photos and videos exactly as they are. Allow it, then choose them again.',
  },
  photosNeedStorage:
    'Photos are copied while they’re being sent. Choose fewer at a time, or free up space on this device.',
  photosLeftOut: (count: number) =>
    formatPlural(count, {
      one: '# photo was left out because its original isn’t available. Download it to this device, then choose it again.',
      other:
        '# photos were left out because their originals aren’t available. Download them to this device, then choose them again.',
    }),
  linksLeftOut: (count: number) =>
    formatPlural(count, {
      one: '# link or special file is left out. To send what it points to, choose that directly.',
      other:
        '# links or special files are left out. To send what they point to, choose that directly.',
    }),
  unreadableLeftOut: (count: number) =>
    formatPlural(count, {
      one: '# item inside a folder couldn’t be read and is left out. Check its permissions.',
      other: '# items inside folders couldn’t be read and are left out. Check their permissions.',
    }),
  overLimit: {
    title: 'Too many files for one transfer',
    message: `A transfer holds up to ${formatCount(MAX_ENTRY_COUNT)} files, of any size. Remove some and send them next.`,
  },
  discard: {
    title: 'Discard this selection?',
    message: 'Nothing has been sent. Your files stay where they are, but typed text isn’t kept.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep choosing',
  },
  composer: {
    title: 'Send text',
    label: 'Note or link',
    placeholder: 'Type or paste a note or a link',
    paste: 'Paste',
    add: 'Add',
    emptyClipboard: 'There’s no text to paste',
    tooLong: `That’s more than ${MAX_TEXT_BYTES / 1024} KB of text. Shorten it, or send it as a file.`,
    fileName: (timestamp: string) => `Text ${timestamp}.txt`,
  },
};
