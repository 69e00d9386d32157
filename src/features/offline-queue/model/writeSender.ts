import type {QueryClient} from '@tanstack/react-query';

import type {ApiClient} from '../../../shared/api';
import type {QueuedWrite} from './queuedWrite';

/** Sends one kind of write and stores its response in the query cache. */
export type WriteSender = (
  write: QueuedWrite,
  clients: {api: ApiClient; queryClient: QueryClient},
) => Promise<void>;
