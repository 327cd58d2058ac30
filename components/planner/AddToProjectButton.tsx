import type { Makeover } from '@renolark/contract';

export function AddToProjectButton(_props: { makeover: Makeover }): null {
  return null;
}
