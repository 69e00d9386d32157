import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {LegalLinks} from '../../features/external-links';
import {
  AiConsentRow,
  describeWriter,
  SentDataSummary,
  useSetAiConsent,
  useUser,
} from '../../features/user-settings';
import {
  Button,
  IllustratedHeading,
  Screen,
  SettingsGroup,
  Text,
} from '../../shared/ui';

export const ConsentScreen: FC = () => {
  const {t} = useTranslation();
  const user = useUser();
  const setAiConsent = useSetAiConsent();
  const [isOn, setIsOn] = useState(user?.aiConsent ?? true);
  const provider = user?.languageServiceProvider ?? null;

  return (
    <Screen
      hasTallFooter
      footer={
        <>
          <Button
            label={t('consent.confirm')}
            onPress={() => setAiConsent(isOn)}
          />
          <Text variant="small" color="secondaryText" isCentered>
            {t('consent.changeLater')}
          </Text>
        </>
      }>
      <IllustratedHeading
        illustration="writing"
        title={t('consent.title')}
        message={describeWriter(provider)}
      />
      <SettingsGroup>
        <AiConsentRow provider={provider} isOn={isOn} onChange={setIsOn} />
      </SettingsGroup>
      <SentDataSummary />
      <LegalLinks />
    </Screen>
  );
};
