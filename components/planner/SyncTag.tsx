import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { useIsWaitingToSync } from '@/hooks/planner/useIsWaitingToSync';

export function SyncTag({ projectId }: { projectId: string }): ReactElement | false {
  const { t } = useTranslation();
  return (
    useIsWaitingToSync(projectId) && (
      <Tag tone="note" icon="cloud-upload-outline" label={t('planner.sync.waiting')} />
    )
  );
}

/** The tag's form for a row. It overlays the row's checkbox, so that ticking offline moves no other row. */
export function SyncBadge({ recordId }: { recordId: string }): ReactElement | false {
  const { t } = useTranslation();
  return (
    useIsWaitingToSync(recordId) && (
      <View
        role="img"
        aria-label={t('planner.sync.waiting')}
        className="pointer-events-none absolute bottom-0.5 right-0.5 h-[18px] w-[18px] items-center justify-center rounded-full bg-note-wash"
      >
        <Icon name="cloud-upload-outline" size={12} tone="note" />
      </View>
    )
  );
}
