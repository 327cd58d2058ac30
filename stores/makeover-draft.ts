import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RoomSize, RoomType } from '@renolark/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalImage } from '@/utils/local-image';
import { registerResetHandler } from './local-data';

export interface DraftPhoto {
  /** What the form shows: the cropped local file, or an earlier makeover's photo. */
  uri: string;
  /** Set once the server has the photo, so that it is never uploaded twice. */
  uploadedUrl: string | null;
  /** The uncropped image, for cropping again. */
  original: LocalImage | null;
}

export interface DraftFields {
  photo: DraftPhoto | null;
  roomType: RoomType | null;
  wishText: string;
  roomSize: RoomSize | null;
  projectId: string | null;
  /** The makeover that the draft was prefilled from. */
  originId: string | null;
}

interface DraftState extends DraftFields {
  /** Null until the first submission. An edit resets it, so only an identical request reuses a key. */
  idempotencyKey: string | null;
  imageToCrop: LocalImage | null;
  /** Stays true in storage when Android kills the app behind the system picker. */
  isPickerOpen: boolean;
}

const EMPTY_DRAFT: DraftState = {
  photo: null,
  roomType: null,
  wishText: '',
  roomSize: null,
  projectId: null,
  originId: null,
  idempotencyKey: null,
  imageToCrop: null,
  isPickerOpen: false,
};

export const useDraftStore = create<DraftState>()(
  persist(() => EMPTY_DRAFT, {
    name: 'renolark.makeover-draft',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreDraft(): Promise<void> {
  await useDraftStore.persist.rehydrate();
}

export function editDraft(changes: Partial<DraftFields>): void {
  useDraftStore.setState({ ...changes, idempotencyKey: null });
}

export function getDraftIdempotencyKey(): string {
  const idempotencyKey = useDraftStore.getState().idempotencyKey ?? randomUUID();
  useDraftStore.setState({ idempotencyKey });
  return idempotencyKey;
}

function clearDraft(): void {
  useDraftStore.setState(EMPTY_DRAFT);
}

/** Keeps a draft that was edited while its submission was in flight. */
export function clearSubmittedDraft(): void {
  if (useDraftStore.getState().idempotencyKey) clearDraft();
}

registerResetHandler(clearDraft);
