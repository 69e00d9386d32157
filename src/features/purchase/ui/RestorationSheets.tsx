import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, Button} from '../../../shared/ui';
import type {Restoration} from '../hooks/useRestoration';
import {TransferSheet} from './TransferSheet';

interface RestorationSheetsProps {
  restoration: Restoration;
}

/** The results of a restore that need an answer or an explanation. */
export const RestorationSheets: FC<RestorationSheetsProps> = ({
  restoration,
}) => {
  const {t} = useTranslation();

  if (!restoration.hasEmptyResult) {
    return <TransferSheet restoration={restoration} />;
  }
  return (
    <BottomSheet
      title={t('paywall.restore.emptyTitle')}
      message={t('paywall.restore.emptyMessage')}
      onClose={restoration.dismissResult}>
      <Button
        label={t('common.acknowledge')}
        onPress={restoration.dismissResult}
      />
    </BottomSheet>
  );
};
