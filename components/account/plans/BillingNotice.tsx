import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { BillingOutcome } from '@/hooks/account/useBillingAction';

/** Explains a billing action that ended without a plan. */
export function BillingNotice({ outcome }: { outcome: BillingOutcome | undefined }): ReactElement | null {
  const { t } = useTranslation();
  switch (outcome) {
    case 'declined':
      return <Banner tone="fault" icon="alert-circle-outline" message={t('plans.outcomes.declined')} />;
    case 'pending':
    case 'unconfirmed':
      return <Banner tone="caution" icon="time-outline" message={t(`plans.outcomes.${outcome}`)} />;
    case 'nothingToRestore':
      return <Banner tone="caution" icon="search-outline" message={t('plans.outcomes.nothingToRestore')} />;
    default:
      return null;
  }
}
