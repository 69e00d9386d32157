import type {FC, PropsWithChildren, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {
  Screen,
  ScreenHeader,
  useTheme,
  VerticalGradient,
} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';

interface PaywallLayoutProps extends PropsWithChildren {
  action?: ReactNode;
  links?: ReactNode;
}

/** Window heights, divided by the font scale, below which a part scrolls instead of being pinned. */
const MIN_HEIGHT_FOR_PINNED_ACTION = 500;
const MIN_HEIGHT_FOR_PINNED_LINKS = 750;

export const PaywallLayout: FC<PaywallLayoutProps> = ({
  action,
  links,
  children,
}) => {
  const {colors} = useTheme();
  const styles = usePaywallStyles();
  const {height, fontScale} = useWindowDimensions();
  const isActionPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_ACTION;
  const areLinksPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_LINKS;

  return (
    <Screen
      header={<ScreenHeader dismissal="close" />}
      backdrop={
        <View style={styles.backdrop}>
          <VerticalGradient
            topColor={colors.container}
            bottomColor={colors.background}
          />
        </View>
      }
      footer={
        isActionPinned && (
          <View>
            {action}
            {areLinksPinned && links}
          </View>
        )
      }
      contentStyle={styles.content}>
      {children}
      {!isActionPinned && action}
      {!areLinksPinned && links}
    </Screen>
  );
};
