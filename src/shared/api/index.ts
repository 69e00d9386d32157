export {ApiContext, createApiClient, useApi, type ApiClient} from './apiClient';
export {getErrorCode, isPermanentError} from './ApiError';
export type * from './generated/types.gen';
export * from './generated/zod.gen';
