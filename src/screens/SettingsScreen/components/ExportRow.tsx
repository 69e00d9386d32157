import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {z} from 'zod/v3';

import {useApi} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {SettingsRow, useShowSnackbar} from '../../../shared/ui';

/** Keeps every field, including those that a newer server adds. */
const zAnyObject = z.object({}).passthrough();

export const ExportRow: FC = () => {
  const {t} = useTranslation();
  const api = useApi();
  const {shareSheet} = useServices();
  const showSnackbar = useShowSnackbar();

  const dataExport = useMutation({
    mutationFn: async () => {
      const userData = await api.sendRequest({
        path: '/me/export',
        schema: zAnyObject,
      });
      await shareSheet.shareJson({
        baseName: 'octavo-data',
        json: JSON.stringify(userData, null, 2),
      });
    },
    onError: () => showSnackbar(t('settings.export.error')),
  });

  return (
    <SettingsRow
      icon="tray-arrow-down"
      label={t('settings.export.label')}
      description={t('settings.export.description')}
      control={
        dataExport.isPending && (
          <ActivityIndicator aria-label={t('common.loading')} />
        )
      }
      onPress={dataExport.isPending ? undefined : dataExport.mutate}
    />
  );
};
