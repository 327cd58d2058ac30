export function TrendCarousel(): null {
  return null;
}
