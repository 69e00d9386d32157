import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import type {Home} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {Logo} from '../../../shared/ui';
import {ShortcutTile} from './ShortcutTile';

interface BookTileProps {
  home: Home;
}

export const BookTile: FC<BookTileProps> = ({home: {pills}}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ShortcutTile
      picture={<Logo width={56} />}
      title={t('book.title')}
      status={t('book.chapterTotal', {
        completedCount: pills.filter(pill => pill.newestResult).length,
        totalCount: pills.length,
      })}
      onPress={() => navigation.navigate('Book')}
    />
  );
};
