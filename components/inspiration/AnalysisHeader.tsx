import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { useReportAnalysis } from '@/hooks/inspiration/useAnalysisActions';

function ReportMenu({ analysisId }: { analysisId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const report = useReportAnalysis(analysisId);
  return (
    <>
      <OverflowMenu
        label={t('common.moreActions')}
        items={[
          { label: t('common.report.action'), icon: 'flag-outline', onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {isSheetOpen && <ReportSheet report={report} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** `reportableId` is the id of an analysis that is done. */
export function AnalysisHeader({ reportableId }: { reportableId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Header title={t('inspiration.untitled')} fallbackHref="/inspiration">
      {reportableId !== undefined && <ReportMenu analysisId={reportableId} />}
    </Header>
  );
}
