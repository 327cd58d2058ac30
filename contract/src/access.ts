import type { JobKind } from './jobs';
import type { Subscription } from './subscription';

export const BASIC_QUOTA = 20;

export type AiFeature = JobKind | 'chat';
export type AccessDenial = 'plan_required' | 'payment_failed' | 'quota_exceeded';

/** Returns the jobs left in the period, or null when the plan is unlimited. */
export function getRemainingQuota(subscription: Subscription, kind: JobKind): number | null {
  if (subscription.plan === 'pro') return null;
  if (subscription.plan === 'none') return 0;
  const usedCount = kind === 'makeover' ? subscription.makeoversUsed : subscription.analysesUsed;
  return Math.max(0, BASIC_QUOTA - usedCount);
}

/** `openJobCount` is the number of running jobs of that kind, each of which reserves one unit of quota. */
export function getAccessDenial(
  subscription: Subscription,
  feature: AiFeature,
  openJobCount = 0,
): AccessDenial | null {
  if (subscription.plan === 'none') return 'plan_required';
  if (subscription.status === 'past_due') return 'payment_failed';
  if (feature === 'chat') return null;
  const remainingQuota = getRemainingQuota(subscription, feature);
  return remainingQuota !== null && remainingQuota <= openJobCount ? 'quota_exceeded' : null;
}
