import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';

import {RestorationSheets, useRestoration} from '../../../features/purchase';
import {SettingsRow} from '../../../shared/ui';

interface RestoreRowProps {
  hasUnclaimedPurchase: boolean;
}

export const RestoreRow: FC<RestoreRowProps> = ({hasUnclaimedPurchase}) => {
  const {t} = useTranslation();
  const restoration = useRestoration();
  const {isRestoring, startRestore} = restoration;

  return (
    <>
      <SettingsRow
        icon="restore"
        label={t('paywall.restore.label')}
        description={t(
          hasUnclaimedPurchase
            ? 'paywall.notices.unclaimed'
            : 'paywall.restore.description',
        )}
        control={
          isRestoring && <ActivityIndicator aria-label={t('common.loading')} />
        }
        onPress={isRestoring ? undefined : startRestore}
      />
      <RestorationSheets restoration={restoration} />
    </>
  );
};
