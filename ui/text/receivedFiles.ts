import type { FileCategory } from '@sidehop/core';

import { formatCount, formatPlural } from './plural';

export const receivedFiles = {
  filterLabel: 'Kind of file',
  allCategories: 'All',
  categories: {
    image: 'Images',
    video: 'Videos',
    audio: 'Audio',
    document: 'Documents',
    archive: 'Archives',
    other: 'Other',
  } satisfies Record<FileCategory, string>,
  search: {
    open: 'Search',
    close: 'Close search',
    label: 'Search received files',
    placeholder: 'Name, folder or sender',
  },
  empty: {
    title: 'Nothing received yet',
    message: 'Files sent to this device will show up here.',
    action: 'Get ready to receive',
  },
  emptyFilter: {
    titles: {
      image: 'No images',
      video: 'No videos',
      audio: 'No audio',
      document: 'No documents',
      archive: 'No archives',
      other: 'No other files',
    } satisfies Record<FileCategory, string>,
    message: 'Nothing of this kind has arrived yet.',
  },
  emptySearch: {
    title: 'No matches',
    message: 'Check the spelling, or try part of the name.',
  },
  showAll: 'Show all files',
  actions: {
    share: 'Share',
    reveal: 'Show in folder',
    select: 'Select',
    remove: 'Remove from list',
    delete: 'Delete',
  },
  selection: {
    title: (count: number) => `${formatCount(count)} selected`,
    selectAll: 'Select all',
    close: 'Cancel selection',
  },
  shareLimit: (count: number) => `You can share up to ${formatCount(count)} files at a time`,
  missing: 'Moved or deleted',
  missingMessage: (count: number) =>
    formatPlural(count, {
      one: 'It’s no longer where Sidehop saved it. Look for it in your file manager, or remove it from the list.',
      other:
        'They’re no longer where Sidehop saved them. Look for them in your file manager, or remove them from the list.',
    }),
  noViewer: {
    title: 'No app can open this file',
    message: 'Install an app for this kind of file, or share it to one that you have.',
  },
  deleteTitle: (count: number) =>
    formatPlural(count, { one: 'Delete this file?', other: 'Delete # files?' }),
  deleteMessage: (subject: string) =>
    `${subject} will be deleted from this device. This can’t be undone.`,
  deleted: (count: number) =>
    formatPlural(count, { one: 'File deleted', other: '# files deleted' }),
  removed: (count: number) =>
    formatPlural(count, { one: 'Removed from the list', other: '# files removed from the list' }),
  receivedText: {
    title: (name: string) => `Text from ${name}`,
    open: 'Open',
    copied: 'Text copied',
  },
};
