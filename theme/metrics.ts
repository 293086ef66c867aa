export const RADII = { input: 10, panel: 12, map: 18, card: 24 } as const;

export const GUTTER = 16;
/** The widest that a column of cards grows on a tablet, gutters included. */
export const COLUMN_WIDTH = 640;
export const HEADER_HEIGHT = 62;
export const TAB_BAR_HEIGHT = 68;

export const SHADOWS = {
  card: { boxShadow: '0 10px 22px -8px rgba(9, 28, 61, 0.16)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.13)' },
  raised: { boxShadow: '0 1px 4px rgba(9, 28, 61, 0.18)' },
} as const;

export const MOTION = {
  controlMs: 180,
  panelMs: 200,
  radarFrameMs: 450,
  spring: { damping: 20, stiffness: 220, mass: 1 },
} as const;

/** On a shorter screen, decoration shrinks and panels start folded. */
export const ROOMY_HEIGHT = 660;
