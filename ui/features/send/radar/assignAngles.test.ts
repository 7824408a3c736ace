import { assignAngles } from './assignAngles';

function createDevices(...prefixes: string[]) {
  return prefixes.map((prefix, index) => ({
    fingerprint: prefix + String(index).padStart(56, '0'),
  }));
}

it('gives a device the same angle whichever device was found first', () => {
  const [first, second] = createDevices('00000001', '00000005');

  expect(assignAngles([first, second])[1]).toEqual(assignAngles([second, first])[0]);
});

it('separates devices whose fingerprints select the same slot', () => {
  const markers = assignAngles(createDevices('00000008', '00000008', '00000008'));

  expect(new Set(markers.map(({ angle }) => angle)).size).toBe(3);
});

it('leaves out the devices that do not fit', () => {
  expect(assignAngles(createDevices(...Array(256).fill('ffffffff')))).toHaveLength(9);
});
