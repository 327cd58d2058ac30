import type { Retailer } from '@renolark/contract';
import { useQuery } from '@tanstack/react-query';
import { fetchRetailers } from '@/services/retailers';

const STALE_TIME_MS = 3600 * 1000;
const NO_RETAILERS: Retailer[] = [];

export function useRetailers(): Retailer[] {
  return (
    useQuery({ queryKey: ['retailers'], queryFn: fetchRetailers, staleTime: STALE_TIME_MS }).data ??
    NO_RETAILERS
  );
}
