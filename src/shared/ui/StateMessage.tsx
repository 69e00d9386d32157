import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  SpotIllustration,
  type SpotIllustrationName,
} from './art/SpotIllustration';
import {Text} from './Text';
import {spacing} from './theme';
import {useIsCompactWindow} from './useIsCompactWindow';

interface StateMessageProps extends PropsWithChildren {
  illustration: SpotIllustrationName;
  title: string;
  message: string;
}

/** The illustrated body of an empty, offline, error or locked state. Children are its actions. */
export const StateMessage: FC<StateMessageProps> = ({
  illustration,
  title,
  message,
  children,
}) => {
  const isCompact = useIsCompactWindow();

  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.body}>
        <SpotIllustration
          name={illustration}
          heightRatio={isCompact ? 0.2 : 0.25}
        />
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </Text>
        <Text color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, gap: spacing.sm},
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    gap: spacing.xs,
  },
  title: {marginTop: spacing.sm},
  message: {maxWidth: 290},
});
