import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useShowSnackbar} from '../../../shared/ui';

export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const showSnackbar = useShowSnackbar();

  return url => {
    Linking.openURL(url).catch(() => showSnackbar(t('common.linkError')));
  };
}
