import {useMutation} from '@tanstack/react-query';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenUrl} from '../../features/external-links';
import {useSessionManager} from '../../features/session';
import {useServices} from '../../shared/services';
import {
  Button,
  IllustratedHeading,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  TextField,
} from '../../shared/ui';

export const DeleteAccountScreen: FC = () => {
  const {t} = useTranslation();
  const {billing} = useServices();
  const openUrl = useOpenUrl();
  const deletion = useMutation({mutationFn: useSessionManager().deleteAccount});
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed =
    confirmation.trim().toUpperCase() ===
    t('settings.deletion.confirmationWord');

  return (
    <Screen
      header={<ScreenHeader />}
      hasTallFooter
      footer={
        <>
          <TextField
            label={t('settings.deletion.confirmationLabel')}
            value={confirmation}
            errorMessage={
              deletion.isError ? t('common.storageError') : undefined
            }
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={setConfirmation}
          />
          <Button
            label={t('settings.deletion.label')}
            appearance="destructive"
            isDisabled={!isConfirmed}
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }>
      <IllustratedHeading
        illustration="empty"
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
      />
      <SettingsGroup>
        <SettingsRow
          icon="autorenew"
          label={t('settings.deletion.manageSubscription')}
          description={t('settings.deletion.subscriptionNote')}
          onPress={() => openUrl(billing.manageSubscriptionUrl)}
        />
      </SettingsGroup>
    </Screen>
  );
};
