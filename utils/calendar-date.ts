import { lightFormat } from 'date-fns/lightFormat';

/** The day of `date` in the device's time zone, as yyyy-MM-dd. */
export function formatCalendarDate(date: Date | number): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
