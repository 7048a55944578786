import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

// A process takes its time zone when it starts, so each zone needs one of its own.
const SCRIPT = `
  const { fireTimes } = require(${JSON.stringify(resolve(__dirname, '../../src/utils/reminders.ts'))});
  const times = fireTimes({ date: '2027-03-15' }, [7, 1], 0);
  console.log(JSON.stringify(times.map((time) => time.toISOString())));
`;

test.each([
  // The clocks go forward on 14 March 2027 in the first two.
  ['America/Los_Angeles', '2027-03-08T17:00', '2027-03-14T16:00'],
  ['America/New_York', '2027-03-08T14:00', '2027-03-14T13:00'],
  ['Pacific/Honolulu', '2027-03-08T19:00', '2027-03-14T19:00'],
  ['Pacific/Guam', '2027-03-07T23:00', '2027-03-13T23:00'],
])('reminders come at 09:00 on the right days in %s', (TZ, ...instants) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', SCRIPT], {
    env: { ...process.env, TZ },
  });
  expect(JSON.parse(output)).toEqual(instants.map((instant) => `${instant}:00.000Z`));
});
