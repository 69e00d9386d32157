import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {StateMessage} from '../../../shared/ui';

/** Explains why there are no prices. */
export const CatalogueFallback: FC = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const cause = isOnline ? 'storeUnavailable' : 'offline';

  return (
    <StateMessage
      illustration={isOnline ? 'error' : 'offline'}
      title={t(`paywall.${cause}.title`)}
      message={t(`paywall.${cause}.message`)}
    />
  );
};
