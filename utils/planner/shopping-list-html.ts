import {
  calculateLineTotal,
  calculateTotal,
  type ProjectDetail,
  type Retailer,
  type ShoppingItem,
} from '@renolark/contract';
import { i18n } from '@/i18n';
import { formatEuro, formatQuantity } from '../format';
import { getItemLink } from './item-link';

const STYLESHEET = `
  @page { margin: 18mm; }
  body { font: 11pt/1.4 system-ui, sans-serif; color: black; background: white; }
  h1 { font: 22pt Georgia, serif; margin: 0; overflow-wrap: anywhere; }
  p { margin: 2pt 0 14pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { padding: 6pt 4pt; border-bottom: 0.5pt solid gray; vertical-align: top; }
  td:nth-child(2) { overflow-wrap: anywhere; }
  td:nth-child(n + 5) { text-align: right; white-space: nowrap; }
  thead, tbody tr:last-child { font-weight: 600; }
  table + p { margin-top: 8pt; text-align: right; }`;

const COLUMNS = ['item', 'quantity', 'shop', 'price', 'total'] as const;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRow(cells: string[]): string {
  return `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`;
}

function renderItemRow(item: ShoppingItem, retailers: Retailer[]): string {
  const { bought, name, quantity, priceEur } = item;
  const priceCells =
    priceEur === null
      ? ['', i18n.t('materials.priceUnknown')]
      : [formatEuro(priceEur), formatEuro(calculateLineTotal(quantity, priceEur))];
  const shopName = getItemLink(item, retailers)?.name ?? '';
  return renderRow([bought ? '☒' : '☐', name, formatQuantity(item), shopName, ...priceCells]);
}

export function renderShoppingListHtml(
  { name, shoppingItems }: Pick<ProjectDetail, 'name' | 'shoppingItems'>,
  retailers: Retailer[],
): string {
  const { totalEur, unpricedCount } = calculateTotal(shoppingItems);
  const unpricedNote = unpricedCount > 0 ? i18n.t('planner.shopping.unpriced', { count: unpricedCount }) : '';
  return `<!doctype html>
<html lang="${i18n.language}">
<head><meta charset="utf-8"><title>${escapeHtml(name)}</title><style>${STYLESHEET}</style></head>
<body>
<h1>${escapeHtml(name)}</h1>
<p>${escapeHtml(i18n.t('planner.shopping.listTitle'))}</p>
<table>
<thead>${renderRow(['', ...COLUMNS.map((column) => i18n.t(`planner.shopping.columns.${column}`))])}</thead>
<tbody>
${shoppingItems.map((item) => renderItemRow(item, retailers)).join('\n')}
${renderRow(['', i18n.t('planner.shopping.total'), '', '', '', formatEuro(totalEur)])}
</tbody>
</table>
<p>${escapeHtml(unpricedNote)}</p>
</body>
</html>`;
}
