import {defineStyles, radii, spacing} from '../../shared/ui';

export const useExplanationStyles = defineStyles(({colors}) => ({
  sectionTitle: {marginTop: spacing.xs},
  chart: {gap: spacing.xxs},
  chartRow: {flexDirection: 'row', alignItems: 'center'},
  chartNote: {marginTop: spacing.xs},
  bar: {
    height: 12,
    minWidth: 4,
    marginRight: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  topBar: {backgroundColor: colors.highlight},
  sceneCard: {overflow: 'hidden'},
  scenePicture: {height: 190, margin: -spacing.md, marginBottom: 0},
}));
