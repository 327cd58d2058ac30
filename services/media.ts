import { uploadedImageSchema, type UploadedImage } from '@renolark/contract';
import { fetchJson } from './http';
import { createFilePart } from './image-files';

const UPLOAD_TIMEOUT_MS = 180_000;

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export async function uploadImage(
  localUri: string,
  onProgress?: (fraction: number) => void,
): Promise<UploadedImage> {
  const data = new FormData();
  data.append('file', await createFilePart(localUri));
  return fetchJson(uploadedImageSchema, {
    method: 'POST',
    url: '/media',
    data,
    // Android rejects a FormData body without this header; the platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(1, progress)),
  });
}
