import {defineStyles, radii, spacing} from '../../shared/ui';

const CELL_PADDING = spacing.sm / 2;

export const useHomeStyles = defineStyles(({colors}) => ({
  greetingBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  greetingTexts: {flex: 1},
  sectionHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  sectionHint: {marginTop: -spacing.xs},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  gridCell: {width: '100%', padding: CELL_PADDING},
  halfGridCell: {width: '50%'},
  shortcutTile: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  shortcutPicture: {height: 36, justifyContent: 'center'},
  pillTile: {
    flexGrow: 1,
    padding: spacing.md,
    paddingTop: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.container,
  },
  pillEmblem: {alignSelf: 'flex-end', marginBottom: -spacing.xxs},
  pillStatus: {flexGrow: 1},
  pillProgress: {width: 76, marginTop: spacing.xs},
}));
