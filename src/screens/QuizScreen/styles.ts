import {defineStyles, radii, sizes, spacing} from '../../shared/ui';

export const useQuizStyles = defineStyles(({colors}) => ({
  counter: {paddingHorizontal: spacing.sm},
  scene: {
    flexGrow: 1,
    minHeight: 116,
    maxHeight: 290,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  question: {gap: spacing.sm, marginTop: spacing.xxs},
  scenario: {fontSize: 20, lineHeight: 26},
  compactScenario: {fontSize: 16, lineHeight: 21},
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
  compactChoice: {minHeight: sizes.touchTarget},
  selectedChoice: {backgroundColor: colors.primary},
  choiceLabel: {flex: 1, lineHeight: 20},
}));
