import { SALES_UNITS, type Retailer } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { useInitialFocus } from '@/hooks/planner/useInitialFocus';
import type { RecordForm } from '@/hooks/planner/useRecordForm';
import { useRetailers } from '@/hooks/planner/useRetailers';
import type { itemFormSchema } from '@/utils/planner/form-schemas';
import { findItemRetailer, retargetSearchUrl } from '@/utils/planner/item-link';
import { ChipField } from './ChipField';

const COMMON_UNITS = ['piece', 'square_metre', 'metre', 'kg', 'l'];

interface ItemFieldsProps {
  form: RecordForm<typeof itemFormSchema>;
  isNew: boolean;
  onSubmit(): void;
}

export function ItemFields({ form, isNew, onSubmit }: ItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const retailers = useRetailers();
  const nameInputRef = useInitialFocus(isNew && !form.isDirty);
  const { unit, retailerId, url } = form.values;
  const [units] = useState(() => [...new Set([unit, ...COMMON_UNITS, ...SALES_UNITS])]);

  function getUnitName(id: string): string {
    if (id === 'l') return t('planner.item.litre');
    const salesUnit = SALES_UNITS.find((candidate) => candidate === id);
    return salesUnit ? t(`materials.units.${salesUnit}`, { count: 1 }) : id;
  }

  function selectRetailer(retailer: Retailer): void {
    form.setValues({ retailerId: retailer.id, url: retargetSearchUrl(url, retailers, retailer) });
  }

  return (
    <>
      <Field
        ref={nameInputRef}
        label={t('planner.item.name')}
        placeholder={t('planner.item.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        {...form.getTextFieldProps('name')}
      />
      <View className="flex-row gap-3">
        <Field
          label={t('planner.item.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={onSubmit}
          className="flex-1"
          {...form.getTextFieldProps('quantity')}
        />
        <Field
          label={t('planner.item.price')}
          placeholder={t('planner.form.optional')}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={onSubmit}
          className="flex-1"
          {...form.getTextFieldProps('priceEur')}
        />
      </View>
      <ChipField
        label={t('planner.item.unit')}
        options={units.map((id) => ({ id, name: getUnitName(id) }))}
        selectedId={unit}
        onSelect={({ id }) => form.setValues({ unit: id })}
      />
      <Field
        label={t('planner.item.packSize')}
        hint={t('planner.form.optional')}
        placeholder={t('planner.item.packSizePlaceholder')}
        autoCapitalize="none"
        onSubmitEditing={onSubmit}
        {...form.getTextFieldProps('packSize')}
      />
      {retailers.length > 0 && (
        <ChipField
          label={t('planner.item.shop')}
          options={retailers}
          selectedId={findItemRetailer(retailerId, retailers)?.id}
          onSelect={selectRetailer}
        />
      )}
      <Field
        label={t('planner.item.url')}
        hint={t('planner.form.optional')}
        placeholder={t('planner.item.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
        {...form.getTextFieldProps('url')}
      />
    </>
  );
}
