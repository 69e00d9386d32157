import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../shared/routes';
import {Button, StateMessage} from '../../../shared/ui';
import {PaywallLayout} from './PaywallLayout';

/** Hides the buy button while background sync resends a paid transaction. */
export const UnverifiedView: FC = () => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  return (
    <PaywallLayout
      action={
        <Button label={t('common.acknowledge')} onPress={navigation.goBack} />
      }>
      <StateMessage
        illustration="mail"
        title={t('paywall.unverified.title')}
        message={t('paywall.unverified.message')}
      />
    </PaywallLayout>
  );
};
