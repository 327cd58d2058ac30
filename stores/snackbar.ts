import { create } from 'zustand';

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarState {
  /** Changes with every message, which restarts the display timer. */
  sequence: number;
  isVisible: boolean;
  message: string;
  action?: SnackbarAction;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ sequence: 0, isVisible: false, message: '' }));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState(({ sequence }) => ({ sequence: sequence + 1, isVisible: true, message, action }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}
