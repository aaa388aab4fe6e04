import { type AxiosInstance, create, type CreateAxiosDefaults } from 'axios';

import { type ApiError, classifyError } from './errors';

const REQUEST_TIMEOUT_MS = 12_000;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
  timeout?: number;
}

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export function createHttpClient(config: CreateAxiosDefaults): AxiosInstance {
  return create({ timeout: REQUEST_TIMEOUT_MS, ...config });
}

export async function sendRequest<Data>(
  httpClient: AxiosInstance,
  { body, headers, ...config }: ApiRequest,
  accessToken?: string,
): Promise<ApiResult<Data>> {
  try {
    const response = await httpClient.request<Data>({
      ...config,
      data: body,
      headers: { ...headers, Authorization: accessToken && `Bearer ${accessToken}` },
    });
    return { data: response.data };
  } catch (error) {
    return { error: classifyError(error) };
  }
}
