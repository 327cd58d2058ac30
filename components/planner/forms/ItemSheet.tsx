import type { ShoppingItem } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditSubmission } from '@/hooks/planner/useEditSubmission';
import { useRecordForm } from '@/hooks/planner/useRecordForm';
import { showSnackbar } from '@/stores/snackbar';
import { buildItemCreation } from '@/utils/planner/build-edits';
import { itemFormSchema } from '@/utils/planner/form-schemas';
import { FormSheet } from './FormSheet';
import { ItemFields } from './ItemFields';

interface ItemSheetProps {
  projectId: string;
  /** Omitted for a new item. */
  item?: ShoppingItem;
  onClose(): void;
}

export function ItemSheet({ projectId, item, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm(itemFormSchema, {
    name: item?.name ?? '',
    quantity: String(item?.quantity ?? 1),
    unit: item?.unit ?? 'piece',
    packSize: item?.packSize ?? '',
    priceEur: item?.priceEur?.toFixed(2) ?? '',
    retailerId: item?.retailerId ?? null,
    url: item?.url ?? '',
  });
  const { limitError, trySubmitEdits } = useEditSubmission();

  function createItem(): void {
    const fields = form.parseAllFields();
    if (!fields || !trySubmitEdits([buildItemCreation(projectId, fields)])) return;
    onClose();
    showSnackbar(t('planner.item.added'));
  }

  function updateItem(id: string): void {
    const fields = form.parseChangedFields();
    if (fields && trySubmitEdits([{ action: 'update', kind: 'shoppingItem', id, projectId, fields }]))
      onClose();
  }

  function deleteItem(id: string): void {
    if (trySubmitEdits([{ action: 'delete', kind: 'shoppingItem', id, projectId }])) onClose();
  }

  const saveItem = item ? () => updateItem(item.id) : createItem;
  return (
    <FormSheet
      title={t(item ? 'planner.item.edit' : 'planner.item.new')}
      isDirty={form.isDirty}
      error={limitError}
      submit={{ label: t('common.save'), onPress: saveItem }}
      deletion={
        item && {
          label: t('planner.item.delete'),
          recordName: item.name,
          onConfirm: () => deleteItem(item.id),
        }
      }
      onClose={onClose}
    >
      <ItemFields form={form} isNew={!item} onSubmit={saveItem} />
    </FormSheet>
  );
}
