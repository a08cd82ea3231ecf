import { inTimeZone } from './inTimeZone';

test.each([
  ['late evening west of Greenwich', 'America/Los_Angeles', '2026-09-06T23:30:00-07:00'],
  ['early morning far east of it', 'Pacific/Kiritimati', '2026-09-06T00:30:00+14:00'],
  ['a day with no midnight', 'America/Santiago', '2026-09-06T01:30:00-03:00'],
])('a date is the same when reopened: %s', (_, zone, instant) => {
  const script = `
    const { toCalendarDay, fromCalendarDay } = require('./calendar');
    const saved = toCalendarDay(new Date('${instant}'));
    saved + ' ' + fromCalendarDay(saved).toDateString()`;
  expect(inTimeZone(zone, script)).toBe('2026-09-06 Sun Sep 06 2026');
});
