import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';

import {FadeIn} from '../../../shared/ui';
import {useReaderStyles} from '../styles';

interface PageActionProps extends PropsWithChildren {
  isInteractive: boolean;
}

/** Reserves space for a control, and mounts it only on the interactive copy of a page. */
export const PageAction: FC<PageActionProps> = ({isInteractive, children}) => {
  const styles = useReaderStyles();

  return (
    <View style={styles.pageAction}>
      {isInteractive && <FadeIn>{children}</FadeIn>}
    </View>
  );
};
