export const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 48620),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 120),
  unbiased: true,
};

export const TEST_OPTIONS = { timeout: PROPERTY_OPTIONS.numRuns * 2000 };
