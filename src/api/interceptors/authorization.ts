import axios, {
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import type { ErrorBody } from '../generated/schema';

export interface Authorizer {
  getAccessToken(): string;
  refreshAccessToken(): Promise<void>;
  onCompanyInactive(): void;
}

/** Sends the bearer token, and repeats a request once after a 401. */
export function installAuthorization(http: AxiosInstance, authorizer: Authorizer): void {
  function buildHeaderValue(): string {
    return `Bearer ${authorizer.getAccessToken()}`;
  }

  function addAuthorizationHeader(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    config.headers.Authorization = buildHeaderValue();
    return config;
  }

  // This throws after a sign-out, so that a late response cannot refill the cleared caches.
  function requireSession(response: AxiosResponse): AxiosResponse {
    authorizer.getAccessToken();
    return response;
  }

  async function repeatAfterRefresh(error: unknown): Promise<AxiosResponse> {
    if (!isAxiosError(error) || !error.config || error.response?.status !== 401) {
      throw error;
    }
    // Another request may have refreshed the token while this one was in flight.
    if (error.config.headers.Authorization === buildHeaderValue()) {
      await authorizer.refreshAccessToken();
    }
    // The default instance has no interceptors, so a second 401 is final.
    return axios.request(addAuthorizationHeader(error.config));
  }

  function reportInactiveCompany(error: unknown): never {
    const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
    if (body?.code === 'company_inactive') {
      authorizer.onCompanyInactive();
    }
    throw error;
  }

  http.interceptors.request.use(addAuthorizationHeader);
  http.interceptors.response.use(null, repeatAfterRefresh);
  http.interceptors.response.use(requireSession, reportInactiveCompany);
}
