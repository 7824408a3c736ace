import { formatDay } from './days';

test.each([
  ['2026-03-18T00:00', 'Today'],
  ['2026-03-17T23:59', 'Yesterday'],
  ['2026-03-17T00:00', 'Yesterday'],
  ['2026-03-16T23:59', '16 March'],
  ['2025-03-18T00:05', '18 March 2025'],
])('five minutes into 18 March 2026, %s is "%s"', (localTime, expected) => {
  jest.useFakeTimers({ now: new Date('2026-03-18T00:05') });

  expect(formatDay(new Date(localTime).getTime(), 'heading')).toBe(expected);
});
