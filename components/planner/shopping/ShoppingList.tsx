import type { ProjectDetail } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRetailers } from '@/hooks/planner/useRetailers';
import type { ProjectDialog } from '../ProjectDialogs';
import { ShoppingRow } from './ShoppingRow';
import { TotalCard } from './TotalCard';

interface ShoppingListProps {
  project: ProjectDetail;
  rowLimit: number;
  onOpenDialog(dialog: ProjectDialog): void;
}

export function ShoppingList({ project, rowLimit, onOpenDialog }: ShoppingListProps): ReactElement {
  const { t } = useTranslation();
  const retailers = useRetailers();
  if (project.shoppingItems.length === 0)
    return (
      <EmptyState
        icon="cart-outline"
        title={t('planner.shopping.empty.title')}
        message={t('planner.shopping.empty.message')}
      />
    );
  return (
    <View className="gap-3">
      <TotalCard project={project} />
      <View className="rounded-card border border-groove bg-panel">
        {project.shoppingItems.slice(0, rowLimit).map((item, index) => (
          <ShoppingRow
            key={item.id}
            item={item}
            hasDivider={index > 0}
            retailers={retailers}
            onOpenDialog={onOpenDialog}
          />
        ))}
      </View>
    </View>
  );
}
