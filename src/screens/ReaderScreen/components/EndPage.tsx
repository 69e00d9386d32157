import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {describeUnwrittenChapters} from '../../../entities/book';
import {zPillId} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import {Button, StateMessage} from '../../../shared/ui';
import {PageAction} from './PageAction';

interface EndPageProps {
  chapterCount: number;
  isInteractive: boolean;
}

export const EndPage: FC<EndPageProps> = ({chapterCount, isInteractive}) => {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isBookComplete = chapterCount === zPillId.options.length;

  return (
    <StateMessage
      illustration="writing"
      title={t(
        isBookComplete
          ? 'book.reader.finishedTitle'
          : 'book.reader.unfinishedTitle',
      )}
      message={describeUnwrittenChapters(chapterCount)}>
      {!isBookComplete && (
        <PageAction isInteractive={isInteractive}>
          <Button label={t('book.choosePill')} onPress={navigation.popToTop} />
        </PageAction>
      )}
    </StateMessage>
  );
};
