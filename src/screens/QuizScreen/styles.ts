import {defineStyles, radii, spacing} from '../../shared/ui';

export const useQuizStyles = defineStyles(({colors}) => ({
  counter: {paddingHorizontal: spacing.sm},
  scene: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 290,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  question: {gap: spacing.sm, marginTop: spacing.xxs},
  largeScenario: {fontSize: 20, lineHeight: 26},
  choices: {gap: spacing.xs},
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  selectedChoice: {backgroundColor: colors.primary},
  choiceLabel: {flex: 1, lineHeight: 20},
}));
