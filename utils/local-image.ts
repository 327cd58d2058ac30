import { MAX_UPLOAD_BYTES } from '@renolark/contract';
import { AppError } from './errors';

export interface Size {
  width: number;
  height: number;
}

/** `width` and `height` are 0 when the device cannot decode the file. */
export interface LocalImage extends Size {
  uri: string;
  mimeType?: string | null;
  fileSize?: number | null;
}

const ACCEPTED_MIME_TYPE_PATTERN = /^(image\/(jpe?g|png|hei[cf])|application\/octet-stream)/;

/** Rejects what the server would reject anyway. An image of unknown type or size is left to the server. */
export function assertUploadable({ mimeType, fileSize }: LocalImage): void {
  if (mimeType && !ACCEPTED_MIME_TYPE_PATTERN.test(mimeType)) {
    throw new AppError('unsupported_image', `mimeType ${mimeType} is not JPEG, PNG or HEIC`);
  }
  if (fileSize && fileSize > MAX_UPLOAD_BYTES) {
    throw new AppError('file_too_large', `fileSize ${fileSize} exceeds ${MAX_UPLOAD_BYTES} bytes`);
  }
}
