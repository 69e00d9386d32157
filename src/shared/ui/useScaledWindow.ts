import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from './theme';

/** The window's size divided by the font scale: the space that it has for text. */
export function useScaledWindow(): {width: number; height: number} {
  const {width, height, fontScale} = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return {width: width / scale, height: height / scale};
}
