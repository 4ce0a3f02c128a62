// A fixed seed makes every run check the same cases. PROPERTY_SEED selects others.
require("fast-check").configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: 300,
});
