import {
  defineStyles,
  fontFamilies,
  radii,
  sizes,
  spacing,
} from '../../shared/ui';
import {FOOTER_HEIGHT} from './lib/pageLayout';

export const useReaderStyles = defineStyles(({colors}) => ({
  reader: {flex: 1, overflow: 'hidden', backgroundColor: colors.readerPage},
  header: {position: 'absolute', left: 0, right: 0, zIndex: 1},
  player: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.gutter,
  },
  measurer: {position: 'absolute', opacity: 0, pointerEvents: 'none'},

  page: {flex: 1, alignItems: 'center'},
  pageAction: {minHeight: sizes.control},
  heading: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  headingTitle: {fontSize: 26, lineHeight: 30},
  longHeadingTitle: {fontSize: 19, lineHeight: 24},
  column: {overflow: 'hidden'},
  paragraph: {color: colors.text},
  footer: {
    position: 'absolute',
    bottom: -FOOTER_HEIGHT,
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  runningTitle: {
    flex: 1,
    textAlign: 'right',
    fontFamily: fontFamilies.readingItalic,
  },
  titlePage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  outerArch: {
    flexShrink: 1,
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingVertical: spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.highlight,
  },
  innerArch: {flexShrink: 1},
  message: {alignSelf: 'stretch'},
  messageContent: {flexGrow: 1, paddingHorizontal: spacing.gutter},

  sizeControl: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.row,
  },
  sizeSteps: {flex: 1},
  themeOptions: {flexDirection: 'row', gap: spacing.xs},
  themeOption: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedThemeOption: {
    borderColor: colors.highlight,
    backgroundColor: colors.container,
  },
}));
