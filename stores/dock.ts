import { create } from 'zustand';

/** The height of the focused screen's dock, with the bottom inset, or 0 when it has none. */
export const useDockStore = create<{ height: number }>(() => ({ height: 0 }));
