import { expect, test } from 'vitest';
import { factsSchema, withAddedDate, withEditedDate, withKind, withoutDate } from '../../src';
import { dated, explain, letter, spotAt } from './letters';

const HEARING = { role: 'hearing', date: '2027-06-01', time: '13:00' };
const doubting = (doubts, more) => letter('court-hearing-master', { confidence: 0.55, doubts, ...more });
const reasonsOf = (facts) => factsSchema.parse(facts).doubts.map(({ reason }) => reason);

test('typing the date that could not be read ends the warning and keeps its crop', () => {
  const spot = spotAt(40);
  const facts = withAddedDate(doubting([{ reason: 'date-unreadable', spot }]), 'new', HEARING);
  expect(explain(facts)).toMatchObject({ uncertain: false, keyDates: [{ userEdited: true, crop: spot.crop }] });
});

test('one date answers one doubt, and a blurry page stays blurry', () => {
  const doubts = [{ reason: 'page-blurry' }, { reason: 'date-unreadable' }, { reason: 'date-unreadable' }];
  const facts = withAddedDate(doubting(doubts), 'new', HEARING);
  expect(reasonsOf(facts)).toEqual(['page-blurry', 'date-unreadable']);
  expect(facts.confidence).toBe(0.55);
});

test.each(['other', 'expiry'])('a date of kind %s does not stand in for a missing hearing', (role) => {
  const facts = withAddedDate(doubting([{ reason: 'date-missing' }]), 'new', { role, date: '2027-06-01' });
  expect(reasonsOf(facts)).toEqual(['date-missing']);
});

test('an end date answers the doubt on an entry record', () => {
  const record = doubting([{ reason: 'date-unreadable' }], { kind: 'cbp-i94' });
  expect(reasonsOf(withAddedDate(record, 'new', { role: 'expiry', date: '2027-06-01' }))).toEqual([]);
});

test('an unread time is settled only by giving a time', () => {
  const date = dated('hearing', HEARING.date, { spot: spotAt(40) });
  const facts = doubting([{ reason: 'time-unreadable', spot: date.spot }], { dates: [date] });
  expect(reasonsOf(withEditedDate(facts, date.id, { ...HEARING, time: undefined }))).toEqual(['time-unreadable']);
  expect(reasonsOf(withEditedDate(facts, date.id, HEARING))).toEqual([]);
});

test('a calculated date keeps its sum when confirmed and loses it when changed', () => {
  const date = dated('deadline', '2027-04-03', { sum: { amount: 30, unit: 'days', from: '2027-03-04' } });
  const edited = (day) =>
    explain(withEditedDate(letter('uscis-rfe', { dates: [date] }), date.id, { role: 'deadline', date: day })).keyDates;
  expect(edited('2027-04-03')).toMatchObject([{ computed: true, userEdited: true }]);
  expect(edited('2027-04-06')).toMatchObject([{ computed: false, userEdited: true, date: '2027-04-06' }]);
});

test('removing one of two rival dates settles their conflict and no other', () => {
  const dates = [
    dated('hearing', '2027-05-01', { spot: spotAt(40) }),
    dated('hearing', '2027-06-01', { spot: spotAt(80) }),
  ];
  const conflictAt = (y) => doubting([{ reason: 'date-conflict', spot: spotAt(y) }], { dates });
  for (const { id } of dates) {
    expect(reasonsOf(withoutDate(conflictAt(80), id))).toEqual([]);
    expect(reasonsOf(withoutDate(conflictAt(300), id))).toEqual(['date-conflict']);
  }
});

test.each([
  ['court-hearing-individual', 'hearing'],
  ['uscis-biometrics', 'biometrics'],
  ['ice-call-in', 'appointment'],
])('choosing %s ends the doubt about the kind and makes the date a %s', (kind, role) => {
  const unknown = doubting([{ reason: 'kind-unsure' }], {
    kind: 'unknown-notice',
    dates: [dated('appointment', '2027-06-01')],
  });
  expect(explain(withKind(unknown, kind))).toMatchObject({ uncertain: false, keyDates: [{ kind: role }] });
});

test('a letter taken for a scam and corrected to a hearing warns that its date is missing', () => {
  const scam = doubting([{ reason: 'kind-unsure' }], { kind: 'suspected-scam' });
  expect(reasonsOf(withKind(scam, 'court-hearing-master'))).toEqual(['date-missing']);
});
