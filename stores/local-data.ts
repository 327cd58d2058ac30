import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearImageFiles } from '@/services/image-files';
import { queryClient } from '@/services/query-client';

type ResetHandler = () => void | Promise<void>;

const resetHandlers = new Set<ResetHandler>();

/** Registers a function that drops a store's in-memory user data. Storage is cleared after all have run. */
export function registerResetHandler(handler: ResetHandler): void {
  resetHandlers.add(handler);
}

export async function clearLocalData(): Promise<void> {
  for (const handler of resetHandlers) await handler();
  queryClient.clear();
  const storedKeys = await AsyncStorage.getAllKeys();
  // AsyncStorage.clear() rejects on iOS when nothing was ever stored.
  if (storedKeys.length > 0) await AsyncStorage.multiRemove(storedKeys);
  await clearImageFiles();
}
