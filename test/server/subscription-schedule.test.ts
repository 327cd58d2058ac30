import { expect, test } from 'vitest';
import { getNextCheckTime } from '../../server/features/subscription/periods';

const periodEnd = new Date('2030-06-03T12:00Z');

test.for([
  ['daily while the period runs', 'active', '2030-05-10T08:00Z', '2030-05-11T08:00Z'],
  ['at the end of the period', 'active', '2030-06-03T08:00Z', '2030-06-03T12:00Z'],
  ['a minute after an unsettled end', 'active', '2030-06-03T12:00Z', '2030-06-03T12:01Z'],
  ['hourly while a payment is due', 'past_due', '2030-06-10T08:00Z', '2030-06-10T09:00Z'],
  ['daily once expired, because a pause can end', 'expired', '2030-08-10T08:00Z', '2030-08-11T08:00Z'],
])('a subscription is checked %s', ([, status, now, expected]) => {
  expect(getNextCheckTime({ status, periodEnd }, Date.parse(now))).toEqual(new Date(expected));
});

test('checks stop 100 days after the period ended', () => {
  expect(getNextCheckTime({ status: 'expired', periodEnd }, Date.parse('2030-09-11T12:01Z'))).toBeNull();
});
