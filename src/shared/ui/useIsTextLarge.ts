import {useScaledWindow} from './useScaledWindow';

const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the system text size leaves no room for a picture or a second column beside text. */
export function useIsTextLarge(): boolean {
  return useScaledWindow().width < MIN_TWO_COLUMN_WIDTH;
}
