import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FadeIn} from './FadeIn';
import {Text} from './Text';
import {defineStyles, palette, radii, spacing} from './theme';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose: () => void;
}

/** A modal sheet that is open while it is mounted. */
export const BottomSheet: FC<BottomSheetProps> = ({
  title,
  message,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useBottomSheetStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={[styles.dismissArea, {minHeight: insets.top + spacing.lg}]}
        />
        <FadeIn initialOffsetY={spacing.xxl} style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.md},
            ]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="secondaryText" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useBottomSheetStyles = defineStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: palette.scrim},
  dismissArea: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    gap: spacing.sm,
  },
  message: {marginBottom: spacing.xs},
}));
