import fc from 'fast-check';
import { readTypedDay, readTypedTime, toTypedDay, toTypedTime } from '../src/utils/typedDate';

test('a date and time that are opened and saved do not change', () => {
  const moments = fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => {
      const [day, time] = [moment.toISOString().slice(0, 10), moment.toISOString().slice(11, 16)];
      expect([readTypedDay(toTypedDay(day)), readTypedTime(toTypedTime(time))]).toEqual([day, time]);
    }),
    { seed: 1 },
  );
});

test.each(['2027', '٢٠٢٧', '۲۰۲۷', '२०२७', '২০২৭', '੨੦੨੭', '２０２７'])('the year %s is read', (year) =>
  expect(readTypedDay({ month: 3, day: ' 4', year })).toBe('2027-03-04'),
);

test.each([
  { month: 2, day: '30', year: '2027' },
  { month: 3, day: '4', year: '27' },
  { day: '4', year: '2027' },
  { month: 3, day: '1e1', year: '2027' },
])('%j is no day', (typed) => expect(readTypedDay(typed)).toBeUndefined());

test.each([
  [{ hour: '1', half: 'PM' }, '13:00'],
  [{ hour: '13', minute: '30' }, '13:30'],
  [{ hour: '8', minute: '30' }, undefined],
  [{ hour: '13', half: 'AM' }, undefined],
  [{ hour: '8', minute: '60', half: 'AM' }, undefined],
])('%j is the time %s', (typed, time) => expect(readTypedTime(typed)).toBe(time));
