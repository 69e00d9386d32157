import {useWindowDimensions} from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
