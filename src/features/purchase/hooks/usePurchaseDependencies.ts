import {useQueryClient} from '@tanstack/react-query';

import {useApi} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {useActiveSession} from '../../session';
import type {PurchaseDependencies} from '../model/types';

export function usePurchaseDependencies(): PurchaseDependencies {
  return {
    api: useApi(),
    billing: useServices().billing,
    queryClient: useQueryClient(),
    userId: useActiveSession().credentials.userId,
  };
}
