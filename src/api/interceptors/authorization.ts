import axios, { type AxiosInstance, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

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

  http.interceptors.request.use(addAuthorizationHeader);
  http.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError<ErrorBody | undefined>(error) || !error.config) {
      throw error;
    }
    if (error.response?.data?.code === 'company_inactive') {
      authorizer.onCompanyInactive();
    }
    if (error.response?.status !== 401) {
      throw error;
    }
    // Another request may have refreshed the token while this one was in flight.
    if (error.config.headers.Authorization === buildHeaderValue()) {
      await authorizer.refreshAccessToken();
    }
    // The default instance has no interceptors, so a second 401 is final.
    return axios.request(addAuthorizationHeader(error.config));
  });
}
