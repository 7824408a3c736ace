import { LONG_NAMED_DEVICE, RIGHT_TO_LEFT_DEVICE, STUDIO_MACBOOK } from '../samples/devices';
import { createReceivedFile, RECEIVED_FILES, RECEIVED_TEXT_FILE } from '../samples/receivedFiles';
import { getPastTime, getRelativeTime } from '../samples/time';
import { LONG_FILE_NAME } from '../samples/transfers';
import { longPress, openTab, press, typeText, type Step } from '../steps';
import type { GalleryState, GalleryStates } from '../types';

function createListState(...steps: Step[]): GalleryState {
  return { receivedFiles: RECEIVED_FILES, steps: [openTab('Received Files'), ...steps] };
}

function createSearchState(searchText: string): GalleryState {
  return createListState(press('button', 'Search'), typeText('Search received files', searchText));
}

const reportMissingFile = () => ({
  findMissingFiles: (fileIds: string[]) => fileIds.filter((id) => id === 'Itinerary (1).pdf'),
});

const MANY_FILES = Array.from({ length: 10_000 }, (_, index) =>
  createReceivedFile(
    `IMG_${12_000 - index}.heic`,
    4.4e6,
    STUDIO_MACBOOK,
    getRelativeTime(-index * 60),
  ),
);

export const RECEIVED_FILES_STATES = {
  'received-files': { ...createListState(), isMain: true },
  'received-files-empty': { ...createListState(), receivedFiles: [] },
  'received-files-filter': createListState(press('radio', 'Images')),
  'received-files-empty-filter': {
    ...createListState(press('radio', 'Audio')),
    receivedFiles: RECEIVED_FILES.slice(0, 4),
  },
  'received-files-search': { ...createSearchState('office'), isMain: true },
  'received-files-no-matches': createSearchState('invoice'),
  'received-files-menu': createListState(longPress('button', /^IMG_2253/)),
  'received-files-selection': {
    ...createListState(
      longPress('button', /^IMG_2253/),
      press('menuitem', 'Select'),
      press('checkbox', /^IMG_2254/),
    ),
    isMain: true,
  },
  'received-files-delete': createListState(
    longPress('button', /^IMG_2253/),
    press('menuitem', 'Delete'),
  ),
  'received-files-missing': { ...createListState(), commands: reportMissingFile },
  'received-files-missing-sheet': {
    ...createListState(press('button', /^Itinerary/)),
    commands: reportMissingFile,
  },
  'received-files-no-app': {
    ...createListState(press('button', /^Harbour/)),
    services: { openFile: () => Promise.resolve(false) },
  },
  'received-files-long-names': {
    ...createListState(),
    receivedFiles: [
      createReceivedFile(LONG_FILE_NAME, 2.1e6, LONG_NAMED_DEVICE, getPastTime(6, 14, 5)),
      createReceivedFile('تقرير الميزانية.pdf', 3.4e6, RIGHT_TO_LEFT_DEVICE, getPastTime(6, 9, 12)),
      createReceivedFile('año 2025.tar.gz', 912e6, LONG_NAMED_DEVICE, getPastTime(120, 22, 47)),
    ],
  },
  'received-files-many': { ...createListState(), receivedFiles: MANY_FILES },
  'received-text': {
    ...createListState(press('button', /^Text/)),
    receivedFiles: [RECEIVED_TEXT_FILE, ...RECEIVED_FILES],
  },
} satisfies GalleryStates;
