import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  SpotIllustration,
  type SpotIllustrationName,
} from './art/SpotIllustration';
import {Text} from './Text';
import {spacing} from './theme';
import {useIsCompactWindow} from './useIsCompactWindow';
import {useIsTextLarge} from './useIsTextLarge';

interface IllustratedHeadingProps {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
}

/** A heading that is short enough to stay visible above a form and the keyboard. */
export const IllustratedHeading: FC<IllustratedHeadingProps> = ({
  illustration,
  title,
  message,
}) => {
  const isCompact = useIsCompactWindow();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          style={styles.title}>
          {title}
        </Text>
        {!isTextLarge && (
          <SpotIllustration
            name={illustration}
            heightRatio={isCompact ? 0.11 : 0.14}
          />
        )}
      </View>
      <Text color="secondaryText">{message}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingVertical: spacing.xxs},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  title: {flex: 1},
});
