import { formatRelativeTime } from './relative-time';

const NOW = new Date('2027-03-10T09:30:00');

test.each([
  ['2027-03-10T09:29:01', 'Just now'],
  ['2027-03-10T09:35:00', 'Just now'],
  ['2027-03-10T09:29:00', '1 minute ago'],
  ['2027-03-10T08:30:01', '59 minutes ago'],
  ['2027-03-10T08:30:00', '1 hour ago'],
  ['2027-03-10T00:00:00', '9 hours ago'],
  ['2027-03-09T23:59:00', 'Yesterday'],
  ['2027-03-08T23:59:00', '2 days ago'],
  ['2027-03-04T09:30:00', '6 days ago'],
  ['2027-03-03T09:30:00', '3 Mar'],
  ['2026-12-31T09:30:00', '31 Dec 2026'],
  ['2028-01-04T09:30:00', '4 Jan 2028'],
])('the local time %s reads %j', (localTime, expectedText) => {
  expect(formatRelativeTime(new Date(localTime), NOW)).toBe(expectedText);
});
