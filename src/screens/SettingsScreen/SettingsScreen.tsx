import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {LegalLinks} from '../../features/external-links';
import {
  AiConsentRow,
  useSetAiConsent,
  useUser,
} from '../../features/user-settings';
import type {RouteProps} from '../../shared/routes';
import {useServices} from '../../shared/services';
import {
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  Text,
} from '../../shared/ui';
import {ExportRow} from './components/ExportRow';
import {PurchaseSettings} from './components/PurchaseSettings';
import {ReminderSettings} from './components/ReminderSettings';
import {SignOutRow} from './components/SignOutRow';

export const SettingsScreen: FC<RouteProps<'Settings'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {appVersion} = useServices().config;
  const user = useUser();
  const setAiConsent = useSetAiConsent();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      {user && (
        <SettingsGroup caption={t('settings.groups.writing')}>
          <AiConsentRow
            provider={user.languageServiceProvider}
            isOn={user.aiConsent}
            onChange={setAiConsent}
          />
          <SettingsRow
            icon="eye-outline"
            label={t('settings.sentData.label')}
            description={t('settings.sentData.description')}
            onPress={() => navigation.navigate('SentData')}
          />
        </SettingsGroup>
      )}
      <ReminderSettings />
      <PurchaseSettings />
      <SettingsGroup caption={t('settings.groups.account')}>
        <ExportRow />
        <SignOutRow />
        <SettingsRow
          icon="trash-can-outline"
          label={t('settings.deletion.label')}
          description={t('settings.deletion.description')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <SettingsGroup caption={t('settings.groups.about')}>
        <SettingsRow
          icon="information-outline"
          label={t('settings.notAdvice.label')}
          description={t('settings.notAdvice.description')}
        />
      </SettingsGroup>
      <LegalLinks />
      <Text variant="small" color="secondaryText" isCentered>
        {t('settings.version', {version: appVersion})}
      </Text>
    </Screen>
  );
};
