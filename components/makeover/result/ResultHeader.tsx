import type { Makeover } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useReportMakeover } from '@/hooks/makeover/useMakeoverActions';
import { ShareButton } from './ShareButton';

export function ResultHeader({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const report = useReportMakeover(makeover.id);
  return (
    <Header title={t(`makeover.titles.${makeover.roomType}`)}>
      {makeover.resultImageUrl !== null && (
        <>
          <ShareButton imageUrl={makeover.resultImageUrl} />
          <OverflowMenu
            label={t('common.moreActions')}
            items={[
              {
                label: t('common.report.action'),
                icon: 'flag-outline',
                onPress: () => setIsReportOpen(true),
              },
            ]}
          />
        </>
      )}
      {isReportOpen && <ReportSheet report={report} onClose={() => setIsReportOpen(false)} />}
    </Header>
  );
}
