import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, partsOfDay } from '../../src';
import { findDates } from '../../src/services/understand/dates/parse-date';
import { countFrom, findPeriods } from '../../src/services/understand/dates/parse-period';
import { findTimes } from '../../src/services/understand/dates/parse-time';

const SEEDED = { seed: 7, numRuns: 300 };
const days = (text) => findDates(text).map(({ date }) => date);

describe('dates', () => {
  test.each([
    ['03/04/27', '2027-03-04'],
    ['3/4/2027', '2027-03-04'],
    ['03-04-2027', '2027-03-04'],
    ['2027-03-04', '2027-03-04'],
    ['Mar 4, 2027', '2027-03-04'],
    ['SEPT. 11, 2020', '2020-09-11'],
    ['2027 May 02', '2027-05-02'],
    ['04-MAR-2027', '2027-03-04'],
    ['04MAR2027', '2027-03-04'],
    ['01 JUNE 2015', '2015-06-01'],
    ['the 12th day of January, 2027', '2027-01-12'],
    ['MAY - 8 2018', '2018-05-08'],
    ['JAN 2 4 2020', '2020-01-24'],
    ['0ct 1l, 2O27', '2027-10-11'],
    ['due byJune1,2027.', '2027-06-01'],
  ])('%s is %s', (text, day) => expect(days(text)).toEqual([day]));

  test.each(['March 2?, 2027', 'March 4', '03/04/202', '/04/2027', 'February 30, 2027', '25/03/2027'])(
    '%s is seen as a date and never completed',
    (text) => expect(days(text)).toEqual([undefined]),
  );

  test.each([
    'A 234-567-890',
    '800-375-5283',
    '8 CFR 103.2.5',
    'You may 30 days later',
    '1200 March Street',
    'INA 212(a)(6)',
  ])('%s is no date', (text) => expect(days(text)).toEqual([]));

  test.each(['April 2027', 'Apr il 2027', 'Ju 15, 2027', 'Apri 15, 2027', 'Apri15, 2027', 'Ju15, 2027'])(
    'in %s day and month lend each other nothing',
    (text) => expect(days(text).filter(Boolean)).toEqual([]),
  );

  const format = (options) => new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', ...options }).format;
  const named = [{ dateStyle: 'full' }, { dateStyle: 'medium' }, { dateStyle: 'short' }].map(format);
  const months = [{ month: 'short' }, { month: 'long' }].map(format);
  function spellings(day) {
    const noon = new Date(`${day}T12:00Z`);
    const [year, month, date] = day.split('-');
    const withName = (name) => [
      `${date}-${name.toUpperCase()}-${year}`,
      `${date}${name.toUpperCase()}${year}`,
      `${Number(date)} ${name} ${year}`,
      `${year} ${name} ${date}`,
      `${name} ${date}, ${year}`,
      `${name}${Number(date)},${year}`,
      `${name}. ${Number(date)} ${year}`,
    ];
    return [
      ...named.map((name) => name(noon)),
      `${month}/${date}/${year}`,
      ...months.flatMap((name) => withName(name(noon))),
    ];
  }

  test('every day of a leap year reads back as itself in every US spelling', () => {
    const year = Array.from({ length: 366 }, (_, offset) => addDays('2028-01-01', offset));
    expect(year.flatMap((day) => spellings(day).filter((text) => days(text).join() !== day))).toEqual([]);
  });

  test('any day reads back as itself among any words', () => {
    const words = fc.constantFrom('', 'Date: ', 'Room 12, on ', 'no later than ');
    const rest = fc.constantFrom('', '.', ' at 9:00 AM', ', 30 days');
    fc.assert(
      fc.property(fc.nat(9000), fc.nat(17), words, rest, (offset, style, before, after) => {
        const day = addDays('2015-01-01', offset);
        expect(days(before + spellings(day)[style] + after)).toEqual([day]);
      }),
      SEEDED,
    );
  });
});

describe('times', () => {
  test.each([
    ['8:30 AM', '08:30'],
    ['01:00PM', '13:00'],
    ['1:00 p.m.', '13:00'],
    ['12:15 PM', '12:15'],
    ['9 AM', '09:00'],
    ['13:30', '13:30'],
    ['0830 hours', '08:30'],
    ['12 noon', '12:00'],
    ['1O:OO A.M.', '10:00'],
    ['1:30', undefined],
  ])('%s is %s', (text, time) => expect(findTimes(text).map((found) => found.time)).toEqual([time]));

  test('keeps the zone as printed', () => {
    expect(findTimes('1:00 P.M. ET, or 9:00 AM (Central Time)').map(({ zone }) => zone)).toEqual([
      'ET',
      'Central Time',
    ]);
  });
});

describe('periods', () => {
  test.each([
    ['thirty (30) calendar days', 30, 'days'],
    ['eighty-seven days', 87, 'days'],
    ['one hundred eighty (180) days', 180, 'days'],
    ['15 business days', 15, 'business-days'],
    ['12 weeks', 84, 'days'],
    ['one year', 1, 'years'],
  ])('%s', (text, amount, unit) => expect(findPeriods(text)).toMatchObject([{ amount, unit, isGarbled: false }]));

  test('words and digits that disagree are garbled', () =>
    expect(findPeriods('thirty (80) days')[0].isGarbled).toBe(true));

  test('a month from the 31st ends with the shorter month', () => {
    expect(countFrom('2027-01-31', { amount: 1, unit: 'months' })).toBe('2027-02-28');
  });

  test('business days end on a weekday, never before as many calendar days', () => {
    fc.assert(
      fc.property(fc.nat(800), fc.integer({ min: 1, max: 60 }), (offset, amount) => {
        const from = addDays('2026-01-01', offset);
        const day = countFrom(from, { amount, unit: 'business-days' });
        expect([1, 2, 3, 4, 5]).toContain(partsOfDay(day).weekday);
        expect(day >= addDays(from, amount)).toBe(true);
      }),
      SEEDED,
    );
  });
});
