import type {ComponentRef, FC, PropsWithChildren, ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {defineStyles, spacing, useTheme} from './theme';
import {useScaledWindow} from './useScaledWindow';
import {useStatusBarStyle, type StatusBarStyle} from './useStatusBarStyle';
import {VerticalGradient} from './VerticalGradient';

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned below the content, inside the safe area and above the keyboard. */
  footer?: ReactNode;
  /** A footer with several controls scrolls with the content when text is large. */
  hasTallFooter?: boolean;
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  statusBarStyle?: StatusBarStyle;
  /** Pass false when the content scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

const MIN_HEIGHT_FOR_TALL_FOOTER = 480;

export const Screen: FC<ScreenProps> = ({
  header,
  footer,
  hasTallFooter = false,
  backdrop,
  statusBarStyle,
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
}) => {
  const {colors, isDark} = useTheme();
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = {
    paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.xxs,
  };
  const {height} = useScaledWindow();
  const isFooterPinned = !hasTallFooter || height >= MIN_HEIGHT_FOR_TALL_FOOTER;

  useStatusBarStyle(statusBarStyle ?? (isDark ? 'light' : 'dark'));

  const footerView = footer ? (
    <View style={[styles.footer, bottomPadding]}>
      {isScrollable && isFooterPinned && (
        <View style={styles.scrollEdge}>
          <VerticalGradient
            topColor={colors.background}
            bottomColor={colors.background}
            topOpacity={0}
          />
        </View>
      )}
      {footer}
    </View>
  ) : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>{backdrop}</View>
      <View style={{paddingTop: insets.top}}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.scrollContainer}>
          <View
            style={[styles.content, !footer && bottomPadding, contentStyle]}>
            {children}
          </View>
          {!isFooterPinned && footerView}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {isFooterPinned && footerView}
    </KeyboardAvoidingView>
  );
};

const useScreenStyles = defineStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContainer: {flexGrow: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
  scrollEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -spacing.sm,
    height: spacing.sm,
    pointerEvents: 'none',
  },
  fixedContent: {flex: 1},
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    gap: spacing.sm,
    backgroundColor: colors.background,
  },
}));
