import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {BookCover} from '../../../entities/book';
import {useRootNavigation} from '../../../shared/routes';
import {Button, Screen, ScreenHeader, Text} from '../../../shared/ui';
import {useBookStyles} from '../styles';

export const EmptyBook: FC = () => {
  const {t} = useTranslation();
  const styles = useBookStyles();
  const navigation = useRootNavigation();
  const {height} = useWindowDimensions();

  return (
    <Screen
      header={<ScreenHeader title={t('book.title')} />}
      footer={
        <Button label={t('book.choosePill')} onPress={navigation.popToTop} />
      }>
      <View style={styles.emptyState}>
        <BookCover height={height * 0.4} />
        <Text
          role="heading"
          variant="title"
          isCentered
          style={styles.emptyTitle}>
          {t('book.emptyTitle')}
        </Text>
        <Text color="secondaryText" isCentered>
          {t('book.emptyMessage')}
        </Text>
      </View>
    </Screen>
  );
};
