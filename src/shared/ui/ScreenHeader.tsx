import {useNavigation} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';
import {MAX_BAR_FONT_SCALE, sizes, spacing} from './theme';

interface ScreenHeaderProps {
  title?: string;
  /** Shown in place of the title. */
  children?: ReactNode;
  dismissal?: 'back' | 'close';
  isOverPicture?: boolean;
  trailing?: ReactNode;
}

export const ScreenHeader: FC<ScreenHeaderProps> = ({
  title,
  children,
  dismissal = 'back',
  isOverPicture = false,
  trailing,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, isOverPicture && styles.overPicture]}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${dismissal}`)}
        hasBackground={isOverPicture}
        onPress={navigation.goBack}
      />
      <View style={styles.center}>
        {title === undefined ? (
          children
        ) : (
          <Text
            role="heading"
            variant="label"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  overPicture: {paddingHorizontal: spacing.md},
  center: {flex: 1},
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
});
