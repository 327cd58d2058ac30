import type { ProjectDetail } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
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
      <ListCard>
        {project.shoppingItems.slice(0, rowLimit).map((item) => (
          <ShoppingRow key={item.id} item={item} retailers={retailers} onOpenDialog={onOpenDialog} />
        ))}
      </ListCard>
    </View>
  );
}
