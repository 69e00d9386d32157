import type {FC} from 'react';
import {View} from 'react-native';

import {
  defineStyles,
  IconBadge,
  Notice,
  radii,
  spacing,
  Text,
  useIsCompactWindow,
  type IconName,
} from '../../../shared/ui';

interface UnopenedPanelProps {
  icon: IconName;
  message: string;
}

/** Fills the space of an unopened part's text. A compact window has room only for a notice. */
export const UnopenedPanel: FC<UnopenedPanelProps> = ({icon, message}) => {
  const styles = usePanelStyles();
  const isCompact = useIsCompactWindow();

  if (isCompact) {
    return <Notice icon={icon} message={message} />;
  }
  return (
    <View aria-live="polite" style={styles.panel}>
      <IconBadge name={icon} isFilled />
      <Text variant="bodyMedium" color="onContainer" isCentered>
        {message}
      </Text>
    </View>
  );
};

const usePanelStyles = defineStyles(({colors}) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.container,
  },
}));
