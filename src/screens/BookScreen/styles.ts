import {defineStyles, radii, spacing} from '../../shared/ui';

export const useBookStyles = defineStyles(({colors}) => ({
  cover: {
    alignItems: 'center',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  emptyTitle: {marginTop: spacing.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  rowEmblem: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  rowTexts: {flex: 1},
}));
