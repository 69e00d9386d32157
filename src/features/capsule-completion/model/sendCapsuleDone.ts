import {cacheCapsule} from '../../../entities/capsule';
import {zCapsule} from '../../../shared/api';
import type {WriteSender} from '../../offline-queue';

export const sendCapsuleDone: WriteSender = async (
  {resourceId, body},
  {api, queryClient},
) => {
  const capsule = await api.sendRequest({
    method: 'PATCH',
    path: `/capsules/${resourceId}`,
    body,
    schema: zCapsule,
  });
  cacheCapsule(queryClient, capsule);
};
