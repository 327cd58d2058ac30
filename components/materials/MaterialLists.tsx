import type { MaterialItem } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface MaterialListsProps {
  materials: MaterialItem[];
  asbestosNote: string | null;
  renderRow(item: MaterialItem): ReactElement;
}

/** The main materials and then their companions, below any asbestos note. */
export function MaterialLists({ materials, asbestosNote, renderRow }: MaterialListsProps): ReactElement {
  const { t } = useTranslation();
  const mainItems = materials.filter((item) => !item.isCompanion);
  const companions = materials.filter((item) => item.isCompanion);
  return (
    <>
      {asbestosNote !== null && (
        <Banner tone="note" icon="information-circle-outline" message={asbestosNote} />
      )}
      {mainItems.length > 0 && <ListCard>{mainItems.map(renderRow)}</ListCard>}
      {companions.length > 0 && (
        <>
          <Text role="heading" aria-level={3} variant="crest" className="mt-3">
            {t('materials.companions')}
          </Text>
          <ListCard>{companions.map(renderRow)}</ListCard>
        </>
      )}
    </>
  );
}
