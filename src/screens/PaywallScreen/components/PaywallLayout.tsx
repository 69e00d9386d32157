import type {FC, ReactNode} from 'react';
import {View} from 'react-native';

import {
  Screen,
  ScreenHeader,
  useScaledWindow,
  useTheme,
  VerticalGradient,
  type ScreenProps,
} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';

interface PaywallLayoutProps extends Pick<
  ScreenProps,
  'scrollRef' | 'children'
> {
  action?: ReactNode;
  links?: ReactNode;
}

const MIN_HEIGHT_FOR_PINNED_LINKS = 750;

export const PaywallLayout: FC<PaywallLayoutProps> = ({
  action,
  links,
  scrollRef,
  children,
}) => {
  const {colors} = useTheme();
  const styles = usePaywallStyles();
  const areLinksPinned =
    useScaledWindow().height >= MIN_HEIGHT_FOR_PINNED_LINKS;

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader dismissal="close" />}
      backdrop={
        <View style={styles.backdrop}>
          <VerticalGradient
            topColor={colors.container}
            bottomColor={colors.background}
          />
        </View>
      }
      hasTallFooter
      footer={
        <View>
          {action}
          {areLinksPinned && links}
        </View>
      }
      contentStyle={styles.content}>
      {children}
      {!areLinksPinned && links}
    </Screen>
  );
};
