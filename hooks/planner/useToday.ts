import { formatCalendarDate } from '@/utils/calendar-date';
import { useServerTime } from '../useServerTime';

const UPDATE_INTERVAL_MS = 60_000;

/** The current day in the device's time zone, as yyyy-MM-dd. */
export function useToday(): string {
  return formatCalendarDate(useServerTime(UPDATE_INTERVAL_MS));
}
