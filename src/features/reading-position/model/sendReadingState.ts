import type {WriteSender} from '../../offline-queue';

export const sendReadingState: WriteSender = ({body}, {api}) =>
  api.sendRequest({method: 'PUT', path: '/book/reading-state', body});
