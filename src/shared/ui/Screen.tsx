import {useIsFocused} from '@react-navigation/native';
import type {ComponentRef, FC, PropsWithChildren, ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {defineStyles, spacing, useTheme} from './theme';
import {VerticalGradient} from './VerticalGradient';

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned below the content, inside the safe area and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  statusBarStyle?: 'light-content' | 'dark-content';
  /** Pass false when the content scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

export const Screen: FC<ScreenProps> = ({
  header,
  footer,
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
  const isFocused = useIsFocused();
  const bottomPadding = {
    paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.xxs,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && (
        <StatusBar
          barStyle={
            statusBarStyle ?? (isDark ? 'light-content' : 'dark-content')
          }
        />
      )}
      <View style={StyleSheet.absoluteFill}>{backdrop}</View>
      <View style={{paddingTop: insets.top}}>{header}</View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            !footer && bottomPadding,
            contentStyle,
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, bottomPadding]}>
          {isScrollable && (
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
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useScreenStyles = defineStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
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
