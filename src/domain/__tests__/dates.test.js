import { execFileSync } from 'node:child_process';

import { getLocalDay } from '../dates.js';

/** Calls a function of dates.js in a child process, because Jest cannot change its own time zone. */
function callInZone(timeZone, functionName, ...args) {
  const script = `
    import { ${functionName} } from '../dates.js';
    process.stdout.write(${functionName}(...${JSON.stringify(args)}));
  `;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test.each([
  ['2027-01-08T23:59:59.999Z', 0, '2027-01-08'],
  ['2027-01-09T00:00:00.000Z', 0, '2027-01-09'],
  ['2027-01-09T07:59:59.999Z', -480, '2027-01-08'],
  ['2027-01-09T08:00:00.000Z', -480, '2027-01-09'],
  ['2027-01-08T18:14:59.999Z', 345, '2027-01-08'],
  ['2027-01-08T18:15:00.000Z', 345, '2027-01-09'],
  ['2026-12-31T10:00:00.000Z', 840, '2027-01-01'],
])('%s at a UTC offset of %d minutes is on %s', (timestamp, utcOffsetMinutes, expected) => {
  expect(getLocalDay({ wallMs: Date.parse(timestamp), utcOffsetMinutes })).toBe(expected);
});

test.each([
  ['Asia/Kathmandu', '2027-01-08T02:00Z', '2027-01-08', 'Today, 07:45'],
  ['America/Los_Angeles', '2027-01-08T02:00Z', '2027-01-08', 'Yesterday, 18:00'],
  ['Pacific/Kiritimati', '2026-12-31T12:00Z', '2027-01-08', 'Fri 1 Jan, 02:00'],
  ['America/Los_Angeles', '2027-01-01T02:00Z', '2027-01-08', '31 Dec 2026, 18:00'],
  // Days of 23 and 25 hours, and a day that has no midnight.
  ['Europe/London', '2027-03-28T06:30Z', '2027-03-29', 'Yesterday, 07:30'],
  ['Europe/London', '2027-10-30T23:30Z', '2027-11-01', 'Yesterday, 00:30'],
  ['America/Santiago', '2023-09-03T12:00Z', '2023-09-04', 'Yesterday, 09:00'],
])('in %s, %s seen on %s is %j', (timeZone, timestamp, localDay, expected) => {
  expect(callInZone(timeZone, 'formatDateTime', timestamp, localDay)).toBe(expected);
});

test.each([
  ['2027-03-28T06:30Z', 'tomorrow at 07:30'],
  ['2027-03-28T23:30Z', 'on Mon 29 Mar at 00:30'],
])('a steep across the start of summer time that ends at %s is ready %s', (timestamp, expected) => {
  expect(callInZone('Europe/London', 'formatDayAndTime', timestamp, '2027-03-27')).toBe(expected);
});

test('a month heading follows the time zone of the device', () => {
  expect(callInZone('America/New_York', 'formatMonth', '2027-01-01T02:00Z')).toBe('December 2026');
});
