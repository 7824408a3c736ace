import { createScriptedEngine } from '@sidehop/dev/gallery/engine/scriptedEngine';
import { advanceTime } from '@sidehop/test/ui/renderApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { StoresProvider } from '../state/StoresProvider';
import { PagedList } from './PagedList';

const ROW_HEIGHT = 64;
const engine = createScriptedEngine({});

function createList(fetchPage, revision = 0) {
  return (
    <StoresProvider engine={engine}>
      <PagedList
        fetchPage={fetchPage}
        revision={revision}
        header={<Text>Header</Text>}
        empty={<Text>Empty</Text>}
        renderRow={(row) => <Text>{row}</Text>}
      />
    </StoresProvider>
  );
}

async function fetchNumberedRows({ offset, limit }) {
  return {
    rows: Array.from({ length: limit }, (_, index) => `Row ${offset + index}`),
    totalCount: 200_000,
  };
}

async function scrollToRow(index) {
  const nativeEvent = { contentOffset: { x: 0, y: index * ROW_HEIGHT } };
  fireEvent.scroll(screen.getByText('Header'), { nativeEvent });
  await advanceTime(200);
}

beforeEach(() => jest.useFakeTimers());

it('fetches only the first pages of 200,000 rows', async () => {
  const fetchPage = jest.fn(fetchNumberedRows);

  render(createList(fetchPage));
  await advanceTime(0);

  expect(screen.getByText('Row 0')).toBeOnTheScreen();
  expect(fetchPage.mock.calls).toEqual([[{ offset: 0, limit: 150 }]]);
});

it('reaches any row once the first page has scrolled away', async () => {
  render(createList(fetchNumberedRows));
  await advanceTime(200);

  for (const index of [200, 150_000]) await scrollToRow(index);

  expect(screen.getByText('Row 150000')).toBeOnTheScreen();
});

it('keeps the newer rows when responses arrive out of order', async () => {
  const resolvers = [];
  const fetchPage = () => new Promise((resolve) => resolvers.push(resolve));
  render(createList(fetchPage, 1));
  screen.rerender(createList(fetchPage, 2));

  await act(async () => resolvers[1]({ rows: ['New'], totalCount: 1 }));
  await act(async () => resolvers[0]({ rows: ['Old'], totalCount: 1 }));

  expect(screen.getByText('New')).toBeOnTheScreen();
});

it('shows the empty state only once it knows that there are no rows', async () => {
  render(createList(async () => ({ rows: [], totalCount: 0 })));
  expect(screen.queryByText('Empty')).toBeNull();

  await advanceTime(0);

  expect(screen.getByText('Empty')).toBeOnTheScreen();
});
