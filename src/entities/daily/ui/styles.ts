import {defineStyles, radii, spacing} from '../../../shared/ui';

export const useNoteStyles = defineStyles(({isDark, colors}) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.row,
    // At full opacity a dark tone draws more attention than the text above it.
    backgroundColor: isDark ? `${colors.container}80` : colors.container,
  },
  texts: {flex: 1},
}));
