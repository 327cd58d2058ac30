import type { JobKind } from '@renolark/contract';
import { create } from 'zustand';
import { registerResetHandler } from './local-data';

/** `exhaustedKind` is null while the sheet is closed. */
export const useUpgradeSheetStore = create<{ exhaustedKind: JobKind | null }>(() => ({
  exhaustedKind: null,
}));

export function openUpgradeSheet(exhaustedKind: JobKind): void {
  useUpgradeSheetStore.setState({ exhaustedKind });
}

export function closeUpgradeSheet(): void {
  useUpgradeSheetStore.setState({ exhaustedKind: null });
}

registerResetHandler(closeUpgradeSheet);
