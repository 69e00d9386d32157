import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useBookQuery} from '../../entities/book';
import {useHomeQuery} from '../../entities/home';
import type {RouteProps} from '../../shared/routes';
import {
  QueryFallback,
  Screen,
  ScreenHeader,
  type SkeletonRow,
} from '../../shared/ui';
import {EmptyBook} from './components/EmptyBook';
import {TableOfContents} from './components/TableOfContents';

const SKELETON_ROWS: SkeletonRow[] = [
  {height: 250, width: '55%', alignSelf: 'center'},
  ...Array<SkeletonRow>(3).fill({height: 66}),
];

export const BookScreen: FC<RouteProps<'Book'>> = () => {
  const {t} = useTranslation();
  const bookQuery = useBookQuery();
  const book = bookQuery.data;
  const hasResult = useHomeQuery().data?.pills.some(pill => pill.newestResult);

  if (book && book.chapters.length > 0) {
    return <TableOfContents book={book} />;
  }
  // Home decides, because a cached empty book can predate the first result.
  if (!hasResult) {
    return <EmptyBook />;
  }
  return (
    <Screen header={<ScreenHeader title={t('book.title')} />}>
      <QueryFallback query={bookQuery} skeletonRows={SKELETON_ROWS} />
    </Screen>
  );
};
