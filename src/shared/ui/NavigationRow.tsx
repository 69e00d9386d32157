import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useCardStyles} from './Card';
import {Icon} from './Icon';
import {ScalePressable} from './ScalePressable';
import {Text} from './Text';
import {spacing, useTheme} from './theme';
import {useIsTextLarge} from './useIsTextLarge';

interface NavigationRowProps {
  leading: ReactNode;
  caption?: string;
  title: string;
  description: string;
  onPress: () => void;
  /** An `IconButton` in place of the chevron. */
  secondaryAction?: ReactNode;
}

export const NavigationRow: FC<NavigationRowProps> = ({
  leading,
  caption,
  title,
  description,
  onPress,
  secondaryAction,
}) => {
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();
  const {card} = useCardStyles();

  return (
    <View style={styles.container}>
      <ScalePressable
        aria-label={[caption, title, description].filter(Boolean).join(', ')}
        onPress={onPress}
        style={[card, styles.row]}>
        {!isTextLarge && leading}
        <View style={styles.texts}>
          {caption !== undefined && (
            <Text variant="caption" color="primary">
              {caption}
            </Text>
          )}
          <Text variant="subtitle">{title}</Text>
          <Text variant="small" color="secondaryText">
            {description}
          </Text>
        </View>
        <View style={styles.chevron}>
          {!secondaryAction && (
            <Icon name="chevron-right" color={colors.secondaryText} />
          )}
        </View>
      </ScalePressable>
      <View style={styles.secondaryAction}>{secondaryAction}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
  chevron: {width: spacing.lg},
  secondaryAction: {position: 'absolute', right: spacing.xxs},
});
