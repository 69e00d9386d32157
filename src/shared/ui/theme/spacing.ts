export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
  xxl: 40,
} as const;

export const radii = {
  chip: 12,
  row: 18,
  tile: 24,
  sheet: 32,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  control: 54,
  header: 56,
} as const;
