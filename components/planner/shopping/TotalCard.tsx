import { calculateTotal, type ProjectDetail } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePrintShoppingList } from '@/hooks/planner/usePrintShoppingList';
import { showSnackbar } from '@/stores/snackbar';
import { formatEuro } from '@/utils/format';

export function TotalCard({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const printing = usePrintShoppingList();
  const items = project.shoppingItems;
  const { totalEur, unpricedCount } = calculateTotal(items);
  const openItems = items.filter((item) => !item.bought);
  const boughtCount = items.length - openItems.length;
  const facts: string[] = [t('planner.shopping.bought', { boughtCount, itemCount: items.length })];
  const openTotalEur = calculateTotal(openItems).totalEur;
  if (boughtCount > 0 && openTotalEur > 0)
    facts.push(t('planner.shopping.stillToBuy', { amount: formatEuro(openTotalEur) }));

  function printList(): void {
    printing.mutate(project, { onError: () => showSnackbar(t('planner.shopping.printFailed')) });
  }

  return (
    <Card isFeatured role="group" aria-label={t('planner.shopping.total')} className="gap-1">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="label" tone="brass">
            {t('planner.shopping.total')}
          </Text>
          <Text variant="page" isTabular>
            {formatEuro(totalEur)}
          </Text>
        </View>
        <IconButton
          icon="print-outline"
          label={t('planner.shopping.print')}
          isDisabled={printing.isPending}
          onPress={printList}
        />
      </View>
      <Text variant="detail" tone="ink-soft" isTabular>
        {facts.join(' · ')}
      </Text>
      {unpricedCount > 0 && (
        <View className="flex-row items-center gap-1">
          <Icon name="help-circle-outline" size={16} tone="caution" />
          <Text variant="detail" tone="caution" className="shrink">
            {t('planner.shopping.unpriced', { count: unpricedCount })}
          </Text>
        </View>
      )}
    </Card>
  );
}
