import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button} from '../../../shared/ui';
import {useUser} from '../../user-settings';
import type {Restoration} from '../hooks/useRestoration';

interface TransferSheetProps {
  restoration: Restoration;
}

export const TransferSheet: FC<TransferSheetProps> = ({restoration}) => {
  const {t} = useTranslation();
  const email = useUser()?.email ?? t('paywall.transfer.thisAccount');

  return (
    restoration.isTransferRequested && (
      <BottomSheet
        title={t('paywall.transfer.title')}
        message={t('paywall.transfer.message', {email})}
        onClose={restoration.dismissTransfer}>
        <Button
          label={t('paywall.transfer.confirm')}
          onPress={restoration.confirmTransfer}
        />
        <Button
          label={t('paywall.transfer.decline')}
          appearance="link"
          onPress={restoration.dismissTransfer}
        />
      </BottomSheet>
    )
  );
};
