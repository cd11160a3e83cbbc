export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 20,
  buttonGap: 10,
  flyerGap: 14,
} as const;

export const radii = {
  badge: 8,
  thumbnail: 10,
  tile: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  roundButton: 40,
  stackHeader: 52,
  tabHeader: 64,
  tabBar: 50,
} as const;

/** Width divided by height. */
export const FLYER_ASPECT_RATIO = 4 / 5;

/** The `hitSlop` that extends a control of `size` points to a touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (sizes.touchTarget - size) / 2);
}
