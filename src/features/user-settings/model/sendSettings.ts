import {refreshHome} from '../../../entities/home';
import {cacheUser} from '../../../entities/user';
import {zUser} from '../../../shared/api';
import type {WriteSender} from '../../offline-queue';

export const sendSettings: WriteSender = async ({body}, {api, queryClient}) => {
  cacheUser(
    queryClient,
    await api.sendRequest({method: 'PATCH', path: '/me', body, schema: zUser}),
  );
  // Also cancels a Home request that still carries the previous settings.
  void refreshHome(queryClient);
};
