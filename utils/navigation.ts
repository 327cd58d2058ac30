import { router, type Href } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { colors } from '@/config/tokens';

/** Goes to `fallback` when the screen was opened by a direct link and has no history. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function openExternalUrl(url: string): void {
  void openBrowserAsync(url, { toolbarColor: colors.canvas, controlsColor: colors.brass });
}
