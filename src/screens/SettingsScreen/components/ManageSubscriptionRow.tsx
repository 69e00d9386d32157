import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenUrl} from '../../../features/external-links';
import {useServices, type StoreName} from '../../../shared/services';
import {SettingsRow} from '../../../shared/ui';

interface ManageSubscriptionRowProps {
  /** The store that bills the subscription. */
  store: StoreName;
}

export const ManageSubscriptionRow: FC<ManageSubscriptionRowProps> = ({
  store,
}) => {
  const {t} = useTranslation();
  const {billing} = useServices();
  const openUrl = useOpenUrl();
  const isDeviceStore = store === billing.store;

  return (
    <SettingsRow
      icon="credit-card-outline"
      label={t('paywall.settings.manage.label')}
      description={t(
        `paywall.settings.manage.${isDeviceStore ? 'description' : 'otherStore'}`,
        {store: t(`paywall.stores.${store}`)},
      )}
      onPress={
        isDeviceStore ? () => openUrl(billing.manageSubscriptionUrl) : undefined
      }
    />
  );
};
