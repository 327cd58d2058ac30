import { create } from 'zustand';
import { registerResetHandler } from './local-data';

export interface DraftScreenshot {
  uri: string;
  /** A JPEG copy, which uploads faster than a PNG. It is encoded while the original is already shown. */
  jpegUri: Promise<string>;
  /** One key per pick, so that a repeated submission cannot start a second analysis. */
  idempotencyKey: string;
  /** Set once the server has the image, so that it is never uploaded twice. */
  uploadedUrl: string | null;
}

export const useInspirationDraftStore = create<{ screenshot: DraftScreenshot | null }>(() => ({
  screenshot: null,
}));

export function setDraftScreenshot(screenshot: DraftScreenshot | null): void {
  useInspirationDraftStore.setState({ screenshot });
}

/** Changes nothing when another screenshot was picked after `submitted`. */
export function replaceSubmittedScreenshot(
  submitted: DraftScreenshot,
  replacement: DraftScreenshot | null,
): void {
  const { screenshot } = useInspirationDraftStore.getState();
  if (screenshot?.idempotencyKey === submitted.idempotencyKey) setDraftScreenshot(replacement);
}

registerResetHandler(() => setDraftScreenshot(null));
