export const UPLOAD_KINDS = ['photo', 'recording', 'document'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const MEGABYTE = 1024 * 1024;

export const UPLOAD_MAX_BYTES: Record<UploadKind, number> = {
  photo: 10 * MEGABYTE,
  recording: 5 * MEGABYTE,
  document: 5 * MEGABYTE,
};
export const PHOTO_MAX_PIXELS = 50_000_000;
/** The long side to which the app scales a photo before it uploads it, and the server any that is larger. */
export const PHOTO_EDGE = 1280;
export const RECORDING_SECONDS = 60;
export const UPLOADS_PER_HOUR = 60;
