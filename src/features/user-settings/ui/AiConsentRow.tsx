import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {SettingsRow, Switch} from '../../../shared/ui';

interface AiConsentRowProps {
  provider: string | null;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const AiConsentRow: FC<AiConsentRowProps> = ({
  provider,
  isOn,
  onChange,
}) => {
  const {t} = useTranslation();
  const label = t('consent.toggleLabel');
  const enabledDescription =
    provider === null
      ? t('consent.toggleOnWithoutProvider')
      : t('consent.toggleOnWithProvider', {provider});

  return (
    <SettingsRow
      icon="feather"
      label={label}
      description={isOn ? enabledDescription : t('consent.toggleOff')}
      control={<Switch label={label} isOn={isOn} onChange={onChange} />}
    />
  );
};
