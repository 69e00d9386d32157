import type {FC, ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {defineStyles, radii, spacing, useTheme} from './theme';

interface NoticeProps {
  icon: IconName;
  message: string;
  action?: ReactNode;
}

/** An inline status message. */
export const Notice: FC<NoticeProps> = ({icon, message, action}) => {
  const {colors} = useTheme();
  const styles = useNoticeStyles();

  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={20} color={colors.onContainer} />
      <Text variant="small" color="onContainer" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
};

const useNoticeStyles = defineStyles(({colors}) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
}));
