import { calculateLineTotal, type Retailer, type ShoppingItem } from '@renolark/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  retailers: Retailer[];
  onOpenDialog(dialog: ProjectDialog): void;
}

export const ShoppingRow = memo(function ShoppingRow({
  item,
  retailers,
  onOpenDialog,
}: ShoppingRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, projectId, name, priceEur, bought } = item;
  const link = getItemLink(item, retailers);
  const quantity = formatQuantity(item);
  const mainTone = bought ? 'ink-faint' : 'ink';
  return (
    <View className="flex-row items-center pl-1.5 pr-3">
      <View className="self-start pt-px">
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
      <Touchable
        onPress={() => onOpenDialog({ type: 'itemForm', item })}
        className="flex-1 gap-0.5 rounded-field py-3 pl-1 pr-2"
      >
        <Text variant="item" tone={mainTone} className={bought ? 'line-through' : 'no-underline'}>
          {name}
        </Text>
        <Text variant="detail" tone={bought ? 'ink-faint' : 'ink-soft'}>
          {priceEur === null ? quantity : t('planner.item.line', { quantity, price: formatEuro(priceEur) })}
        </Text>
        <Text variant="label" tone={priceEur === null ? 'caution' : mainTone} isTabular>
          {priceEur === null
            ? t('materials.priceUnknown')
            : formatEuro(calculateLineTotal(item.quantity, priceEur))}
        </Text>
      </Touchable>
      {link && <RetailerLinkButton link={link} itemName={name} />}
    </View>
  );
});
