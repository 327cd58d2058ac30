import { buildSearchUrl, type Retailer, type RetailerLink, type ShoppingItem } from '@renolark/contract';
import { i18n } from '@/i18n';

function getHostname(url: string): string | undefined {
  return /^https?:\/\/(?:www\.)?([^/?#]+)/i.exec(url)?.[1]?.toLowerCase();
}

/** An item without a retailer is searched for at the first DIY store. */
export function findItemRetailer(retailerId: string | null, retailers: Retailer[]): Retailer | undefined {
  return (
    retailers.find(({ id }) => id === retailerId) ??
    retailers.find(({ categories }) => categories.includes('building_supplies'))
  );
}

export function getItemLink(
  { name, url, retailerId }: Pick<ShoppingItem, 'name' | 'url' | 'retailerId'>,
  retailers: Retailer[],
): Pick<RetailerLink, 'name' | 'url'> | undefined {
  if (url !== null) {
    const host = retailers.find(
      ({ searchUrlTemplate }) => getHostname(searchUrlTemplate) === getHostname(url),
    );
    return { name: host?.name ?? i18n.t('planner.item.otherShop'), url };
  }
  const retailer = findItemRetailer(retailerId, retailers);
  return retailer && { name: retailer.name, url: buildSearchUrl(retailer.searchUrlTemplate, name) };
}

/** Moves a retailer's search link to `target` with the same search term. Any other `url` is returned unchanged. */
export function retargetSearchUrl(url: string, retailers: Retailer[], target: Retailer): string {
  for (const { searchUrlTemplate } of retailers) {
    const [prefix = '', suffix = ''] = searchUrlTemplate.split('{q}');
    if (!url.startsWith(prefix) || !url.endsWith(suffix)) continue;
    const encodedTerm = url.slice(prefix.length, url.length - suffix.length);
    return target.searchUrlTemplate.split('{q}').join(encodedTerm);
  }
  return url;
}
