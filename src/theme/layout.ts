export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const PAGE_MARGIN = SPACING.lg;
export const GRID_GAP = SPACING.md;

export const RADIUS = {
  badge: 10,
  tile: 14,
  button: 16,
  card: 20,
  banner: 24,
  sheet: 30,
  pill: 999,
};

export const SIZE = {
  button: 52,
  tabBar: 66,
  tileWidth: 68,
  tileHeight: 72,
  shortTileHeight: 52,
  touchTarget: 44,
};

export const DISABLED_OPACITY = 0.38;
