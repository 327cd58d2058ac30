import { create } from 'zustand';

/** The address that awaits a code. It is kept out of the route, where a browser's history would store it. */
export const useSignInStore = create<{ pendingEmail: string | null }>(() => ({ pendingEmail: null }));
