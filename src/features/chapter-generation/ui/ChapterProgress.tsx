import {useQueryClient} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';

import {refreshBook, type BookSection} from '../../../entities/book';
import {zBook} from '../../../shared/api';
import {GenerationProgress} from '../../generation-progress';

interface ChapterProgressProps {
  section: BookSection;
}

export const ChapterProgress: FC<ChapterProgressProps> = ({section}) => {
  const {t} = useTranslation();
  const queryClient = useQueryClient();

  return (
    <GenerationProgress
      title={t('book.progressTitle')}
      hasFailed={section.status === 'failed'}
      resourcePath={`/book/chapters/${section.id}`}
      resultSchema={zBook}
      onResult={() => void refreshBook(queryClient)}
    />
  );
};
