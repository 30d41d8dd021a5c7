import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import type { MediaKind, MediaReceipt, MediaVariant } from '../generated/schema';
import type { HttpClient } from '../httpClient';
import { RequestError } from '../RequestError';

const TRANSFER_STALL_TIMEOUT_MS = 60_000;

interface MediaForm {
  id: string;
  projectId: string;
  kind: MediaKind;
  file: Blob;
}

export function buildMediaUrl(mediaId: string, variant: MediaVariant): string {
  return `/media/${mediaId}/${variant}`;
}

export async function uploadMedia(
  http: HttpClient,
  media: MediaForm,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const form = new FormData();
  Object.entries(media).forEach(([name, value]) => form.append(name, value));
  // Android sends no multipart body without this content type.
  const headers = { 'Content-Type': 'multipart/form-data' };
  const request = { method: 'POST', url: '/media', data: form, headers };
  const receipt = await transferFile<MediaReceipt | null>(http, request, onProgress);
  if (receipt?.remoteKey !== media.id) {
    throw new RequestError('unreachable', `Response does not echo remoteKey=${media.id}`);
  }
}

export async function downloadFile(http: HttpClient, url: string): Promise<Uint8Array> {
  return new Uint8Array(
    await transferFile<ArrayBuffer>(http, { url, responseType: 'arraybuffer' }),
  );
}

/** A transfer may take any time on a slow link; it times out only when it makes no progress. */
async function transferFile<Body>(
  http: HttpClient,
  request: AxiosRequestConfig,
  onProgress?: (fraction: number) => void,
): Promise<Body> {
  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), TRANSFER_STALL_TIMEOUT_MS);
  }

  function reportUploadProgress({ progress = 0 }: AxiosProgressEvent): void {
    restartStallTimer();
    onProgress?.(progress);
  }

  restartStallTimer();
  try {
    const response = await http.request<Body>({
      ...request,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: reportUploadProgress,
      onDownloadProgress: restartStallTimer,
    });
    return response.data;
  } finally {
    clearTimeout(stallTimer);
  }
}
