import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {SettingsGroup, SettingsRow} from '../../../shared/ui';
import {useUser} from '../hooks/useUser';

const ROWS = [
  {key: 'sent', icon: 'send-outline'},
  {key: 'neverSent', icon: 'eye-off-outline'},
  {key: 'purpose', icon: 'shield-check-outline'},
] as const;

export const SentDataSummary: FC = () => {
  const {t} = useTranslation();
  const provider = useUser()?.languageServiceProvider;

  return (
    <SettingsGroup
      caption={provider ? undefined : t('consent.captionWithoutProvider')}>
      {ROWS.map(({key, icon}) => (
        <SettingsRow
          key={key}
          icon={icon}
          label={t(`consent.${key}.label`)}
          description={t(`consent.${key}.description`)}
        />
      ))}
    </SettingsGroup>
  );
};
