import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Offer } from '@/services/platform/types';
import { usePlatformServices } from '../usePlatformServices';

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = usePlatformServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => billing?.getOffers() ?? [], persister: undefined });
}
