import {defineStyles, radii, spacing} from '../../../shared/ui';

export const useNoteStyles = defineStyles(({colors}) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  texts: {flex: 1},
}));
