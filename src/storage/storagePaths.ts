import type { MediaKind } from '../api/generated/schema';

export const MEDIA_FORMATS: Record<MediaKind, { extension: string; contentType: string }> = {
  photo: { extension: '.jpg', contentType: 'image/jpeg' },
  audio: { extension: '.m4a', contentType: 'audio/mp4' },
};

/** A storage key or file path that belongs to one user. */
export function buildUserPath(userId: string, name: string): string {
  return `users/${userId}/${name}`;
}

/** Holds only what the server can supply again. Sign-out deletes it. */
export function buildCacheDirectory(userId: string): string {
  return buildUserPath(userId, 'cache');
}

/** Holds the photos and narration that were made on this phone. */
export function buildMediaDirectory(userId: string): string {
  return buildUserPath(userId, 'media');
}

export function buildMediaPath(userId: string, mediaId: string, kind: MediaKind): string {
  return `${buildMediaDirectory(userId)}/${mediaId}${MEDIA_FORMATS[kind].extension}`;
}
