import {defineStyles, spacing} from '../../shared/ui';

export const useGuideStyles = defineStyles(({colors}) => ({
  sectionHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  sectionTitle: {flex: 1},
  traitCaption: {marginBottom: -spacing.xs},
  invitation: {
    borderColor: colors.container,
    backgroundColor: colors.container,
  },
  questionRow: {flexDirection: 'row', gap: spacing.sm},
  questionNumber: {minWidth: spacing.md},
  questionText: {flex: 1},
}));
