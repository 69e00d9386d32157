import type {PillId} from '../../api';

/** Text pairs `dark` with `tint`, `light` or cream. `main` is for shapes only. */
export interface AreaTones {
  dark: string;
  main: string;
  light: string;
  tint: string;
}

export const areaTones: Record<PillId, AreaTones> = {
  love: {dark: '#7A1538', main: '#E0426A', light: '#F79BB0', tint: '#FDE3E6'},
  career: {dark: '#7A2E0B', main: '#EE6F2D', light: '#F9B283', tint: '#FEE8D6'},
  money: {dark: '#5E4304', main: '#E3A712', light: '#F6D473', tint: '#FDF1C9'},
  mind: {dark: '#174A2C', main: '#3E9B5C', light: '#9BD3A3', tint: '#E0F2DC'},
  friendship: {
    dark: '#08484D',
    main: '#139C9E',
    light: '#84D4CE',
    tint: '#D8F2EE',
  },
  family: {dark: '#14346F', main: '#3777DB', light: '#9CC0F4', tint: '#DFEAFC'},
  purpose: {
    dark: '#2C2175',
    main: '#6553D9',
    light: '#B2A8F2',
    tint: '#E8E4FC',
  },
  creativity: {
    dark: '#5C1568',
    main: '#B444C4',
    light: '#E0A3E6',
    tint: '#F7E2F7',
  },
};

/** Colours that are the same in both themes. */
export const palette = {
  ink: '#211A33',
  cream: '#FFF6E3',
  accent: '#FFC857',
  white: '#FFFFFF',
  black: '#000000',
  creamOverlay: '#FFF6E329',
  scrim: '#0B081299',
} as const;
