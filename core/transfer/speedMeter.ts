const WINDOW_MS = 3000;

/** Averages a growing byte count over the last few seconds. */
export class SpeedMeter {
  private readonly samples: { time: number; byteCount: number }[] = [];

  /** Records a sample, and returns the bytes per second. */
  measureSpeed(time: number, byteCount: number): number {
    this.samples.push({ time, byteCount });
    while (time - (this.samples[1]?.time ?? time) >= WINDOW_MS) this.samples.shift();
    const oldestSample = this.samples[0];
    if (!oldestSample || oldestSample.time === time) return 0;
    return Math.max(0, ((byteCount - oldestSample.byteCount) * 1000) / (time - oldestSample.time));
  }
}
