import { expect, test } from 'vitest';
import { secretSpots, understand } from '../../src/understand';
import { read, TODAY, typedPage } from './typed-page';

const letter = (body) => `U.S. Citizenship and Immigration Services\n\nNotice Date: 01/04/2027\n\n${body}`;
const bare = (value) => JSON.stringify(value).replace(/[\s-]/g, '');

test.each([
  ['after its label', 'Online Access Code: 7KQ2M-9XPD-44RT', '7KQ2M9XPD44RT'],
  ['under its label', 'Online Access Code\n7KQ2M 9XPD 44RT', '9XPD'],
  [
    'in a sentence',
    'To link your case, type your access code 7KQ2M9XPD44RT when the page asks for it.',
    '7KQ2M9XPD44RT',
  ],
  ['with no label', 'To link your case, please type 7KQ2M-9XPD-44RT when the page asks for it.', '7KQ2M9XPD44RT'],
  [
    'wrapped over two lines',
    'To link your case to your new online account, please type the code 7KQ2M-9XPD-\n44RT when the page asks for it.',
    '9XPD',
  ],
  ['an invoice ID', 'Log in with your case number and Invoice ID Number IVSCA00001234567 to pay.', '00001234567'],
  ['printed again', 'Invoice ID:     55512345678\n\nWrite 55512345678 in a safe place for later.', '55512345678'],
])('a code is removed: %s', async (_, body, code) => {
  const facts = await read(letter(body));
  expect(facts.hasAccessCode).toBe(true);
  expect(bare(facts)).not.toContain(code);
  expect(secretSpots([typedPage(letter(body))]).length).toBeGreaterThan(0);
});

test.each([
  'Join by Webex, or dial 1-415-555-0100 and give the access code 2761 234 5678 when asked.',
  'If you lose your access code, call 800-375-5283 and we will mail another.',
  'Never give your password to anyone. Your receipt number is IOE0912345678.',
])('nothing is removed from: %s', async (body) => expect((await read(letter(body))).hasAccessCode).toBe(false));

test('every crop has the code covered', async () => {
  const covered = [];
  const lens = {
    readAgain: async () => [],
    crop: async (_, hidden) => (covered.push(hidden), 'data:image/jpeg;base64,'),
  };
  const page = typedPage(letter('Online Access Code: 7KQ2M-9XPD-44RT\nYou must respond by 02/03/2027.'));
  await understand([page], TODAY, lens);
  expect(covered.length).toBeGreaterThan(0);
  for (const hidden of covered) expect(hidden).toContainEqual(secretSpots([page])[0].box);
});

test('a letter that asks for a government password is a suspected scam', async () => {
  const facts = await read(letter('To keep your case open, reply with your USCIS account username and password.'));
  expect([facts.kind, facts.scamSigns]).toEqual(['suspected-scam', ['asks-password']]);
});
