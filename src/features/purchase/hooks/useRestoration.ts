import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {StoreTransaction} from '../../../shared/services';
import {useShowSnackbar} from '../../../shared/ui';
import {describeTransferError} from '../lib/describeErrors';
import {refreshPurchases} from '../model/purchaseQueries';
import {restorePurchases, transferPurchases} from '../model/restorePurchases';
import type {RestorationResult} from '../model/types';
import {usePurchaseDependencies} from './usePurchaseDependencies';

export interface Restoration {
  isRestoring: boolean;
  /** While true, `TransferSheet` asks for confirmation. */
  isTransferRequested: boolean;
  /** True after a restore that found no purchase, until `dismissResult`. */
  hasEmptyResult: boolean;
  startRestore: () => void;
  dismissResult: () => void;
  requestTransfer: (transactions: StoreTransaction[]) => void;
  confirmTransfer: () => void;
  dismissTransfer: () => void;
}

export function useRestoration(): Restoration {
  const {t} = useTranslation();
  const dependencies = usePurchaseDependencies();
  const showSnackbar = useShowSnackbar();
  const [unlinkedTransactions, setUnlinkedTransactions] = useState<
    StoreTransaction[]
  >([]);

  const handleResult = (result: RestorationResult): void => {
    refreshPurchases(dependencies.queryClient);
    if (result.status === 'transferRequired') {
      setUnlinkedTransactions(result.transactions);
    } else if (result.status !== 'empty') {
      showSnackbar(t(`paywall.restore.${result.status}`));
    }
  };

  const restore = useMutation({
    mutationFn: () => restorePurchases(dependencies),
    onSuccess: handleResult,
    onError: () => showSnackbar(t('paywall.restore.failed')),
  });
  const transfer = useMutation({
    mutationFn: (transactions: StoreTransaction[]) =>
      transferPurchases(dependencies, transactions),
    onSuccess: handleResult,
    onError: error => showSnackbar(describeTransferError(error)),
  });

  const dismissTransfer = (): void => setUnlinkedTransactions([]);

  return {
    isRestoring: restore.isPending || transfer.isPending,
    isTransferRequested: unlinkedTransactions.length > 0,
    hasEmptyResult: [restore, transfer].some(
      ({data}) => data?.status === 'empty',
    ),
    startRestore: restore.mutate,
    dismissResult: () => {
      restore.reset();
      transfer.reset();
    },
    requestTransfer: setUnlinkedTransactions,
    confirmTransfer: () => {
      transfer.mutate(unlinkedTransactions);
      dismissTransfer();
    },
    dismissTransfer,
  };
}
