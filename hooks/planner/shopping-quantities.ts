import type { MaterialItem } from '@renolark/contract';
import { i18n } from '@/i18n';
import { submitEdits, usePlannerStore } from '@/stores/planner';
import { showSnackbar } from '@/stores/snackbar';
import { buildQuantityEdits } from '@/utils/planner/build-edits';

/** Carries a makeover's recalculated quantities over to every shopping list that holds its materials. */
export function updateShoppingQuantities(previousMaterials: MaterialItem[], materials: MaterialItem[]): void {
  const { projects } = usePlannerStore.getState();
  const edits = projects.flatMap((project) => buildQuantityEdits(project, previousMaterials, materials));
  if (edits.length === 0) return;
  submitEdits(...edits);
  showSnackbar(i18n.t('planner.add.quantitiesUpdated'));
}
