import axios, { type AxiosInstance } from 'axios';

import type { DeviceServices } from '../services/deviceServices';
import { type Authorizer, installAuthorization } from './interceptors/authorization';
import { rejectPortalPage, throwRequestError } from './interceptors/errors';

const HTTP_TIMEOUT_MS = 20_000;

export type HttpClient = AxiosInstance;

/** A failed request rejects with a RequestError. */
export function createHttpClient(
  services: Pick<DeviceServices, 'serverUrl' | 'httpAdapter'>,
  authorizer?: Authorizer,
): HttpClient {
  const http = axios.create({
    baseURL: services.serverUrl,
    allowAbsoluteUrls: false,
    adapter: services.httpAdapter,
    timeout: HTTP_TIMEOUT_MS,
  });
  if (authorizer) {
    installAuthorization(http, authorizer);
  }
  http.interceptors.response.use(rejectPortalPage, throwRequestError);
  return http;
}
