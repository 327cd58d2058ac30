import type { LocalImage } from '@/utils/local-image';

// expo-image-picker rejects a file without a MIME type, which is how Windows browsers report HEIC.
function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,.heic,.heif,.hif';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  }).finally(() => input.remove());
}

export async function pickLibraryImage(): Promise<LocalImage | 'cancelled' | 'denied'> {
  const file = await chooseFile();
  if (!file) return 'cancelled';
  const image = new Image();
  await new Promise((resolve) => {
    image.onload = image.onerror = resolve;
    image.src = URL.createObjectURL(file);
  });
  return {
    uri: image.src,
    width: image.naturalWidth,
    height: image.naturalHeight,
    mimeType: file.type,
    fileSize: file.size,
  };
}

export async function getPendingLibraryImage(): Promise<LocalImage | undefined> {
  return undefined;
}
