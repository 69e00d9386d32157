import type {FC} from 'react';
import {View} from 'react-native';

import {defineStyles, Logo} from '../../shared/ui';

/** Continues the native launch screen while the session and cache are read from the phone. */
export const LaunchBackground: FC = () => {
  const styles = useLaunchStyles();

  return (
    <View style={styles.background}>
      <Logo width={160} />
    </View>
  );
};

const useLaunchStyles = defineStyles(({colors}) => ({
  background: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
