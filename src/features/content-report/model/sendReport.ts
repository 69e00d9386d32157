import type {WriteSender} from '../../offline-queue';

export const sendReport: WriteSender = ({resourceId, body}, {api}) =>
  api.sendRequest({method: 'PUT', path: `/reports/${resourceId}`, body});
