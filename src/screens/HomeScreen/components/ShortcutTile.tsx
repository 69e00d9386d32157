import type {FC, ReactNode} from 'react';
import {View} from 'react-native';

import {ScalePressable, Text, useCardStyles} from '../../../shared/ui';
import {useHomeStyles} from '../styles';

interface ShortcutTileProps {
  picture: ReactNode;
  title: string;
  status: string;
  onPress: () => void;
}

export const ShortcutTile: FC<ShortcutTileProps> = ({
  picture,
  title,
  status,
  onPress,
}) => {
  const {card} = useCardStyles();
  const styles = useHomeStyles();

  return (
    <ScalePressable
      aria-label={`${title}, ${status}`}
      onPress={onPress}
      style={[card, styles.shortcutTile]}>
      <View style={styles.shortcutPicture}>{picture}</View>
      <Text variant="subtitle">{title}</Text>
      <Text variant="small" color="secondaryText">
        {status}
      </Text>
    </ScalePressable>
  );
};
