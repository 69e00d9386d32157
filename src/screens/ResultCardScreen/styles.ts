import {StyleSheet, type TextStyle} from 'react-native';

import {palette, radii, spacing, type AreaTones} from '../../shared/ui';

export const styles = StyleSheet.create({
  content: {gap: 0, paddingBottom: 0},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  copyButton: {flexGrow: 1},
});

type StoryStyleName =
  | 'content'
  | 'caption'
  | 'outerArch'
  | 'innerArch'
  | 'centeredText'
  | 'traits'
  | 'trait';

/** The arch shrinks in height to make room for the longest title and portrait. */
export function getStoryStyles(
  scale: number,
  tones: AreaTones,
): Record<StoryStyleName, TextStyle> {
  return {
    content: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 11 * scale,
      paddingHorizontal: 22 * scale,
    },
    caption: {letterSpacing: 1.4 * scale, textTransform: 'uppercase'},
    outerArch: {
      flexShrink: 1,
      alignItems: 'center',
      paddingVertical: 7 * scale,
      borderWidth: scale,
      borderColor: `${tones.light}99`,
    },
    innerArch: {flexShrink: 1},
    centeredText: {textAlign: 'center'},
    traits: {flexDirection: 'row', gap: 6 * scale},
    trait: {
      paddingHorizontal: 11 * scale,
      paddingVertical: 5 * scale,
      borderRadius: radii.round,
      backgroundColor: palette.creamOverlay,
    },
  };
}
