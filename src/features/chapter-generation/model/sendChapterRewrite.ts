import {cacheBook} from '../../../entities/book';
import {zBook} from '../../../shared/api';
import type {WriteSender} from '../../offline-queue';

export const sendChapterRewrite: WriteSender = async (
  {resourceId},
  {api, queryClient},
) => {
  const book = await api.sendRequest({
    method: 'POST',
    path: `/book/chapters/${resourceId}/rewrite`,
    schema: zBook,
  });
  await cacheBook(api, queryClient, book);
};
