export function InspirationRow(): null {
  return null;
}
