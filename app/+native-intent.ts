import { GOOGLE_REDIRECT_URI } from '@/config/environment';

/** Android delivers Google's sign-in redirect to the router too, which would open the not-found screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(GOOGLE_REDIRECT_URI) ? null : path;
}
