import {areaTones, palette, type AreaTones} from './palette';

export interface ColorRoles {
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
  outline: string;
  error: string;
  onError: string;
  primary: string;
  onPrimary: string;
  /** A tinted surface, and the text on it. */
  container: string;
  onContainer: string;
  /** Shapes only: selection marks, progress bars and their track. */
  highlight: string;
  track: string;
  /** A surface that is dark in both themes; its text is cream. */
  inkSurface: string;
  readerPage: string;
}

export const lightColors: ColorRoles = {
  background: '#FBF6EE',
  surface: palette.white,
  text: palette.ink,
  secondaryText: '#655D75',
  outline: '#EAE2D6',
  error: '#B3261E',
  onError: palette.white,
  primary: palette.ink,
  onPrimary: palette.cream,
  container: areaTones.purpose.tint,
  onContainer: areaTones.purpose.dark,
  highlight: areaTones.purpose.main,
  track: '#CFC7D8',
  inkSurface: palette.ink,
  readerPage: palette.cream,
};

export const darkColors: ColorRoles = {
  background: '#15111F',
  surface: '#231D33',
  text: '#F6F0E6',
  secondaryText: '#B3ABC4',
  outline: '#352E48',
  error: '#F2B8B5',
  onError: palette.ink,
  primary: '#F6F0E6',
  onPrimary: palette.ink,
  container: areaTones.purpose.dark,
  onContainer: areaTones.purpose.tint,
  highlight: areaTones.purpose.light,
  track: '#FFFFFF33',
  inkSurface: '#352A5C',
  readerPage: '#1D1829',
};

export function getLightAreaColors(tones: AreaTones): ColorRoles {
  return {
    ...lightColors,
    background: tones.tint,
    outline: `${tones.light}80`,
    primary: tones.dark,
    container: tones.tint,
    onContainer: tones.dark,
    highlight: tones.main,
    track: `${tones.light}8C`,
  };
}

export function getDarkAreaColors(tones: AreaTones): ColorRoles {
  return {
    ...darkColors,
    primary: tones.light,
    container: tones.dark,
    onContainer: tones.tint,
    highlight: tones.light,
  };
}
