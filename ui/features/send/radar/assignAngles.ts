/** As many markers as fit around the radar without touching. Further devices get only a row. */
const SLOT_COUNT = 9;

/**
 * Gives each device an angle in radians, clockwise from the top, that its fingerprint fixes. If an
 * earlier device holds that slot it takes the next free one, so a new device moves no other.
 */
export function assignAngles<Device extends { fingerprint: string }>(devices: Device[]) {
  const usedSlots = new Set<number>();
  return devices.slice(0, SLOT_COUNT).map((device) => {
    let slot = parseInt(device.fingerprint.slice(0, 8), 16) % SLOT_COUNT;
    while (usedSlots.has(slot)) slot = (slot + 1) % SLOT_COUNT;
    usedSlots.add(slot);
    return { device, angle: (2 * Math.PI * slot) / SLOT_COUNT };
  });
}
