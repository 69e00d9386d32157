import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../shared/services';
import {Button} from '../../../shared/ui';
import {useOpenUrl} from '../hooks/useOpenUrl';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** A row of links to the server's legal pages. Children are links that come before them. */
export const LegalLinks: FC<PropsWithChildren> = ({children}) => {
  const {t} = useTranslation();
  const {apiUrl} = useServices().config;
  const openUrl = useOpenUrl();

  return (
    <View style={styles.row}>
      {children}
      {LEGAL_PAGES.map(page => (
        <Button
          key={page}
          label={t(`common.${page}`)}
          appearance="link"
          onPress={() => openUrl(`${apiUrl}/${page}`)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
