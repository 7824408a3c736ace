import { describe, expect, it } from 'vitest';

import { SpeedMeter } from './speedMeter';

describe('SpeedMeter', () => {
  it.each([
    { title: 'one sample', byteCounts: [500], expected: 0 },
    { title: 'a steady rate', byteCounts: [0, 100, 200], expected: 100 },
    {
      title: 'a burst that has left the window',
      byteCounts: [0, 9000, 9100, 9200, 9300],
      expected: 100,
    },
    { title: 'a count that went back', byteCounts: [500, 100], expected: 0 },
  ])('measures $expected bytes per second for $title', ({ byteCounts, expected }) => {
    const meter = new SpeedMeter();
    const speeds = byteCounts.map((byteCount, second) =>
      meter.measureSpeed(second * 1000, byteCount),
    );
    expect(speeds.at(-1)).toBe(expected);
  });
});
