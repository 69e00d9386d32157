import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, type FC} from 'react';

import {useRootNavigation, type PaywallParams} from '../../../shared/routes';

/** Rendered in place of a locked screen; replaces it with the Paywall once it has focus. */
export const PaywallRedirect: FC<PaywallParams> = paywallParams => {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const openPaywall = useEffectEvent(() =>
    navigation.replace('Paywall', {...paywallParams}),
  );

  useEffect(() => {
    if (isFocused) {
      openPaywall();
    }
  }, [isFocused]);

  return null;
};
