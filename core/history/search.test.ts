import { describe, expect, it } from 'vitest';

import { createSearchKey, searchFiles } from './search';

const files = [
  { id: 'menu', relativePath: 'Café/Menu (1).pdf', category: 'document', senderName: 'Office PC' },
  { id: 'street', relativePath: 'Trip/Straße.jpg', category: 'image', senderName: 'Dad’s phone' },
  { id: 'trip', relativePath: 'trip.zip', category: 'archive', senderName: 'Office PC' },
];
const pages = files.map((file) => ({ entries: [{ file, searchKey: createSearchKey(file) }] }));

describe('searchFiles', () => {
  it.each([
    ['lists everything newest first for a blank text', null, '  ', ['trip', 'street', 'menu']],
    ['filters by category', 'archive', '', ['trip']],
    ['combines the category and the text', 'image', 'trip', ['street']],
    ['ignores case', null, 'TRIP', ['trip', 'street']],
    ['ignores accents', null, 'cafe', ['menu']],
    ['treats ß as ss', null, 'strasse', ['street']],
    ['treats both apostrophes alike', null, "dad's", ['street']],
    ['requires every word, from the path or the sender', null, 'office trip', ['trip']],
    ['takes punctuation literally', null, '(1).', ['menu']],
    ['finds nothing for an unknown word', null, 'invoice', []],
  ])('%s', (_, category, searchText, expectedIds) => {
    expect(searchFiles(pages, { category, searchText }).map(({ id }) => id)).toEqual(expectedIds);
  });
});
