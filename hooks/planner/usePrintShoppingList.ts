import type { ProjectDetail } from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { printHtml } from '@/services/printing';
import { renderShoppingListHtml } from '@/utils/planner/shopping-list-html';
import { useRetailers } from './useRetailers';

export function usePrintShoppingList(): UseMutationResult<void, Error, ProjectDetail> {
  const retailers = useRetailers();
  return useMutation({ mutationFn: (project) => printHtml(renderShoppingListHtml(project, retailers)) });
}
