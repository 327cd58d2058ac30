import type { Makeover } from '@renolark/contract';

export function MatchingGuides(_props: { makeover: Makeover }): null {
  return null;
}
