import { REPORT_REASONS, type ReportReason } from '@renolark/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { showSnackbar } from '@/stores/snackbar';

const REASON_ICONS: Record<ReportReason, IconName> = {
  offensive: 'hand-left-outline',
  unsafe: 'warning-outline',
  inaccurate: 'close-circle-outline',
  other: 'flag-outline',
};

interface ReportSheetProps {
  report: UseMutationResult<void, Error, ReportReason>;
  onClose(): void;
}

export function ReportSheet({ report, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  function handleSuccess(): void {
    onClose();
    showSnackbar(t('common.report.sent'));
  }
  return (
    <Sheet title={t('common.report.title')} onClose={onClose}>
      <ErrorBanner error={report.error} />
      <ListCard>
        {REPORT_REASONS.map((reason) => (
          <Row
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`common.report.reasons.${reason}`)}
            trailing={null}
            isDisabled={report.isPending}
            onPress={() => report.mutate(reason, { onSuccess: handleSuccess })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
