/** Reanimated skips these animations when the system's reduced-motion setting is on. */
export const MOTION = {
  pressDurationMs: 150,
  pressScale: 0.97,
  cardDurationMs: 240,
  cardStaggerMs: 36,
  sheetDurationMs: 280,
  pageDurationMs: 280,
  crossFadeDurationMs: 420,
  pulseDurationMs: 1400,
};
