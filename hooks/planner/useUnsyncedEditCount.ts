export function useUnsyncedEditCount(): number {
  return 0;
}
