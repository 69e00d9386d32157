import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '../../../shared/lib/useIsOnline';
import {Button, StateMessage} from '../../../shared/ui';
import {PaywallLayout} from './PaywallLayout';

interface CatalogueFallbackProps {
  links: ReactNode;
  isRetrying: boolean;
  onRetry: () => void;
}

export const CatalogueFallback: FC<CatalogueFallbackProps> = ({
  links,
  isRetrying,
  onRetry,
}) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const cause = isOnline ? 'storeUnavailable' : 'offline';

  return (
    <PaywallLayout
      links={links}
      action={
        <Button
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={onRetry}
        />
      }>
      <StateMessage
        illustration={isOnline ? 'error' : 'offline'}
        title={t(`paywall.${cause}.title`)}
        message={t(`paywall.${cause}.message`)}
      />
    </PaywallLayout>
  );
};
