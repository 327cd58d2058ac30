import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { dismissRejections, syncPlanner, usePlannerStore } from '@/stores/planner';

const MAX_LISTED_REJECTION_COUNT = 3;

function RejectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const rejections = usePlannerStore((state) => state.rejections);
  if (rejections.length === 0) return null;
  const lines = rejections.slice(0, MAX_LISTED_REJECTION_COUNT).map(({ recordName, code }): string => {
    const reason = code === 'not_found' ? t('planner.sync.deletedElsewhere') : t(`errors.${code}`);
    return recordName === null ? reason : t('planner.sync.rejection', { name: recordName, reason });
  });
  const unlistedCount = rejections.length - lines.length;
  return (
    <Banner
      tone="fault"
      icon="alert-circle-outline"
      title={t('planner.sync.rejectedTitle', { count: rejections.length })}
      message={lines.join('\n')}
      action={{ label: t('planner.sync.dismiss'), onPress: dismissRejections }}
    >
      {unlistedCount > 0 && (
        <Text variant="detail">{t('planner.sync.moreRejections', { count: unlistedCount })}</Text>
      )}
    </Banner>
  );
}

/** Reports edits that were refused, could not be stored, or cannot be sent although the device is online. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncFailed = usePlannerStore((state) => state.syncError !== null);
  const hasUnstoredEdits = usePlannerStore((state) => state.hasUnstoredEdits);
  return (
    <>
      <RejectionBanner />
      {hasUnstoredEdits && (
        <Banner tone="caution" icon="warning-outline" message={t('planner.sync.storageFull')} />
      )}
      {isOnline && hasSyncFailed && !hasUnstoredEdits && (
        <Banner
          tone="note"
          icon="cloud-offline-outline"
          message={t('planner.sync.failed')}
          action={{ label: t('common.reload'), onPress: syncPlanner }}
        />
      )}
    </>
  );
}
