import type {TextStyle} from 'react-native';

import {palette} from '../../shared/ui';

type SummaryStyleName =
  | 'content'
  | 'tagline'
  | 'grid'
  | 'tile'
  | 'emptyTile'
  | 'emblem'
  | 'emptyEmblem'
  | 'caption';

export function getSummaryStyles(
  scale: number,
): Record<SummaryStyleName, TextStyle> {
  return {
    content: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 4 * scale,
    },
    tagline: {marginBottom: 10 * scale},
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: 8 * scale,
    },
    tile: {
      width: 155 * scale,
      height: 92 * scale,
      justifyContent: 'flex-end',
      gap: 2 * scale,
      padding: 10 * scale,
      borderRadius: 16 * scale,
    },
    emptyTile: {
      borderWidth: scale,
      borderStyle: 'dashed',
      borderColor: `${palette.cream}4D`,
    },
    emblem: {position: 'absolute', top: 7 * scale, right: 8 * scale},
    emptyEmblem: {opacity: 0.3},
    caption: {letterSpacing: scale, textTransform: 'uppercase'},
  };
}
