export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 18, xl: 24, xxl: 32 };

export const radii = {
  sheet: 28,
  card: 22,
  listGroup: 18,
  button: 16,
  input: 14,
  chip: 13,
  iconTile: 12,
  segment: 10,
  label: 9,
  full: 999,
};

export const sizes = {
  button: 54,
  input: 52,
  chip: 38,
  iconTile: 38,
  touchTarget: 44,
  tabBar: 62,
  sideMenu: 232,
  iconRail: 72,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  focusBorder: 1.5,
  maxFormWidth: 440,
  maxContentWidth: 680,
};

export const shadows = {
  floating: '0 8px 20px rgba(28, 25, 23, 0.22)',
  raised: '0 1px 3px rgba(28, 25, 23, 0.16)',
};

export const opacities = { disabled: 0.45, stale: 0.5 };

export const TRANSITION_DURATION_MS = 220;
