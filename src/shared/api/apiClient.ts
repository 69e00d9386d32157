import type {AxiosInstance, AxiosRequestConfig} from 'axios';

import {createRequiredContext} from '../lib/createRequiredContext';
import {ApiError} from './ApiError';
import {zErrorResponse} from './generated/zod.gen';

export interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
  /** Validates the response body. Without it, only status 204 counts as success. */
  schema?: {parse(body: unknown): Result};
  signal?: AxiosRequestConfig['signal'];
}

export interface ApiClient {
  sendRequest<Result = void>(request: ApiRequest<Result>): Promise<Result>;
}

interface ApiClientOptions {
  httpClient: AxiosInstance;
  apiUrl: string;
  token?: string;
  onUnauthorized?: () => void;
}

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient({
  httpClient,
  apiUrl,
  token,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  async function sendRequest<Result>({
    method = 'GET',
    path,
    query,
    body,
    schema,
    signal,
  }: ApiRequest<Result>): Promise<Result> {
    const {status, data} = await httpClient.request<unknown>({
      baseURL: apiUrl,
      url: path,
      method,
      params: query,
      data: body,
      headers: token === undefined ? {} : {Authorization: `Bearer ${token}`},
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });

    if (status >= 400) {
      const error = new ApiError(status, zErrorResponse.parse(data));
      if (error.code === 'unauthorized') {
        onUnauthorized?.();
      }
      throw error;
    }
    if (schema) {
      return schema.parse(data);
    }
    if (status !== 204) {
      throw new Error(
        `${method} ${path} returned status ${status}; expected 204`,
      );
    }
    return undefined as Result;
  }

  return {sendRequest};
}

/** Carries the session token while a user is signed in. */
export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');
