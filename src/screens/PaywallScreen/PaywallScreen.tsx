import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState, type FC} from 'react';

import {useAccess} from '../../entities/entitlement';
import {refreshHome} from '../../entities/home';
import {RestorationSheets, useRestoration} from '../../features/purchase';
import type {RouteProps} from '../../shared/routes';
import {AreaTheme} from '../../shared/ui';
import {CatalogueView} from './components/CatalogueView';
import {SuccessView} from './components/SuccessView';
import {findOfferPillId, isOfferUnlocked} from './lib/offers';

export const PaywallScreen: FC<RouteProps<'Paywall'>> = ({route: {params}}) => {
  const {offer} = params;
  const queryClient = useQueryClient();
  const access = useAccess();
  const restoration = useRestoration();
  const [isPlanChange] = useState(
    offer.kind === 'allAccess' && access.hasAllAccess,
  );
  const pillId = findOfferPillId(offer);

  // A purchase made on another phone must be marked before it can be bought again.
  useEffect(() => {
    void refreshHome(queryClient);
  }, [queryClient]);

  const content = (
    <>
      {isOfferUnlocked(offer, access) && !isPlanChange ? (
        <SuccessView {...params} />
      ) : (
        <CatalogueView offer={offer} restoration={restoration} />
      )}
      <RestorationSheets restoration={restoration} />
    </>
  );

  return pillId ? (
    <AreaTheme pillId={pillId} hasNeutralBackground>
      {content}
    </AreaTheme>
  ) : (
    content
  );
};
