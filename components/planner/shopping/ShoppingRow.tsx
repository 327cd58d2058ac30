import { calculateLineTotal, type Retailer, type ShoppingItem } from '@renolark/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RetailerLinkButton } from '@/components/materials/RetailerLinkButton';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { submitEdits } from '@/stores/planner';
import { formatEuro, formatQuantity } from '@/utils/format';
import { getItemLink } from '@/utils/planner/item-link';
import type { ProjectDialog } from '../ProjectDialogs';
import { SyncBadge } from '../SyncTag';

interface ShoppingRowProps {
  item: ShoppingItem;
  /** Drawn by the memoised row, because `ListCard` would render every divider again on each tick. */
  hasDivider: boolean;
  retailers: Retailer[];
  onOpenDialog(dialog: ProjectDialog): void;
}

export const ShoppingRow = memo(function ShoppingRow({
  item,
  hasDivider,
  retailers,
  onOpenDialog,
}: ShoppingRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, projectId, name, priceEur, bought } = item;
  const link = getItemLink(item, retailers);
  const quantity = formatQuantity(item);
  const mainTone = bought ? 'ink-faint' : 'ink';
  const openForm = (): void => onOpenDialog({ type: 'itemForm', item });
  return (
    <View
      className={`flex-row items-start border-groove pl-1.5 pr-3 ${hasDivider ? 'border-t' : 'border-t-0'}`}
    >
      <View className="pt-px">
        <Checkbox
          label={name}
          isChecked={bought}
          onChange={(isChecked) =>
            submitEdits({
              action: 'update',
              kind: 'shoppingItem',
              id,
              projectId,
              fields: { bought: isChecked },
            })
          }
        />
        <SyncBadge recordId={id} />
      </View>
      <View className="flex-1 pb-1 pl-1">
        <Touchable
          onPress={openForm}
          className="min-h-11 flex-row flex-wrap items-baseline justify-between gap-x-3 rounded-field pb-2 pr-1 pt-3"
        >
          <Text
            variant="item"
            tone={mainTone}
            className={`max-w-full shrink grow basis-32 ${bought ? 'line-through' : 'no-underline'}`}
          >
            {name}
          </Text>
          <Text variant="label" tone={priceEur === null ? 'caution' : mainTone} isTabular>
            {priceEur === null
              ? t('materials.priceUnknown')
              : formatEuro(calculateLineTotal(item.quantity, priceEur))}
          </Text>
        </Touchable>
        <View className="-mt-1.5 flex-row items-center gap-2">
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={openForm}
            className="min-h-11 flex-1 justify-center py-1"
          >
            <Text variant="detail" tone={bought ? 'ink-faint' : 'ink-soft'}>
              {priceEur === null
                ? quantity
                : t('planner.item.line', { quantity, price: formatEuro(priceEur) })}
            </Text>
          </Pressable>
          {link && <RetailerLinkButton link={link} itemName={name} />}
        </View>
      </View>
    </View>
  );
});
