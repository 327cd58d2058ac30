import { SALES_UNITS } from '@renolark/contract';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '@/i18n';

const LOCALE = 'en-GB';
const euroFormat = new Intl.NumberFormat(LOCALE, { style: 'currency', currency: 'EUR' });
const wholeEuroFormat = new Intl.NumberFormat(LOCALE, {
  style: 'currency',
  currency: 'EUR',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});
const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 3 });

export const formatEuro = (amount: number): string => euroFormat.format(amount);
export const formatWholeEuro = (amount: number): string => wholeEuroFormat.format(amount);

export function formatNumber(value: number, maxDecimals = 3): string {
  return numberFormat.format(Number(value.toFixed(maxDecimals)));
}

/** "3 Jun", with the year when it is not the current one. A date without a time is read as local. */
export function formatDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

interface Quantity {
  quantity: number;
  unit: string;
  packSize: string | null;
}

/** "18 boxes of 1.44 m²". A unit outside `SALES_UNITS` is shown as typed. */
export function formatQuantity({ quantity, unit, packSize }: Quantity): string {
  const salesUnit = SALES_UNITS.find((candidate) => candidate === unit);
  const unitName = salesUnit ? i18n.t(`materials.units.${salesUnit}`, { count: quantity }) : unit;
  const amount = `${formatNumber(quantity)} ${unitName}`;
  return packSize ? i18n.t('materials.packs', { amount, packSize }) : amount;
}
