import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type FC, type PropsWithChildren} from 'react';

import {ApiContext, createApiClient} from '../../shared/api';
import {useServices} from '../../shared/services';
import {createQueryClient} from '../store/createQueryClient';

export const GuestDataProvider: FC<PropsWithChildren> = ({children}) => {
  const {httpClient, config} = useServices();
  const [api] = useState(() =>
    createApiClient({httpClient, apiUrl: config.apiUrl}),
  );
  const [queryClient] = useState(createQueryClient);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
};
