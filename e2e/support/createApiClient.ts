import axios, {type AxiosError, type AxiosInstance} from 'axios';

/** A failed request throws an error whose message has the route and the response body. */
export function createApiClient(apiUrl: string, token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  client.interceptors.response.use(null, (error: AxiosError) => {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}
