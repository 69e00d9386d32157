import {cacheAttempt} from '../../../entities/attempt';
import {refreshHome} from '../../../entities/home';
import {zAttempt} from '../../../shared/api';
import type {WriteSender} from '../../offline-queue';

export const sendAttempt: WriteSender = async (
  {resourceId, body},
  {api, queryClient},
) => {
  const attempt = await api.sendRequest({
    method: 'PUT',
    path: `/attempts/${resourceId}`,
    body,
    schema: zAttempt,
  });
  cacheAttempt(queryClient, attempt);
  void refreshHome(queryClient);
};
