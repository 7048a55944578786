import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { removeSecrets, SECRET_MARK } from '../../src/services/secrets';

// The secret stands between « and ».
const SECRETS = `
my password is «sunshine»
my pasword is «blue horse battery», can you log in
«sunshine» is my password
passwrod «Tr0ub4dor&3»
password for my uscis account is «maria1985»
password: «03/04/1985»
ana@example.com / «mariposa»
ana@example.com «gato1234»
user ana.lopez / «mariposa»
«Hunter-Two-22!»
«482913»
they texted me «482 913» what now
pin «1985»
my password is «correct horse battery»
my password is "«good morning»"
password «sunshine» can you check
password: «12 monkeys»
my password is «p@ss/w0rd»
the code they sent is «48 29 13»
I got a text with «482913» should I give it
access code «ABCD EFGH JKLM»
密码是«小白兔»
otp«482913»
the code is «four eight two nine one three»
access code «QX7K 22PM 9ZRT» where does it go
what is «AB12-CD34-EF56» for
invoice id «IVSCA00000123456»
«123-45-6789»
my social is «123456789»
use «4111 1111 1111 1111» to pay
cvv «123»
the password I use at work is «butterfly»
password for the immigration website: «butterfly»
I think my password might be «butterfly»
my password is still «butterfly»
here is my password, «butterfly»
I changed my password to «butterfly»
my pass is «butterfly»
user ana pass «butterfly»
password-«butterfly»
my password is «password»
my password is «code-monkey»
my password is «A12345678»
code ••• and my password is «butterfly»
ssn«123-45-6789»
«4111  1111  1111  1111»
the code is «4,8,2,9,1,3»
«G-482913»
«https://example.com/reset?token=abcdef»
la contraseña de mi esposo es «mariposa»
a senha do meu marido é «saudade»
mot de passe de mon mari : «soleil»
mi contrasena es «mariposa»
la clave de mi cuenta «Luna_2020»
modpas mwen se «bonjou»
kòd yo voye ban mwen an se «771204»
كلمة السر هي «habibi»
الكود «٤٨٢٩١٣»
kalimat el sir «Ahmad99»
我的密码是«woaini»请帮我查
验证码«４８２９１３»
验证码是«四八二九一三»
minha senha é «saudade»
mon mot de passe c'est «soleil»
мой пароль «солнышко»
moy parol «qwerty12»
код із смс «5521»
mat khau cua toi la «hanoi»
mã xác minh «908112»
मेरा पासवर्ड «sunshine» है
mera password «dilli» hai
«४८२९१३» मेरा ओटीपी है
ਮੇਰਾ ਕੋਡ «੪੮੨੯੧੩» ਹੈ
আমার পাসওয়ার্ড হলো «dhaka»
ওটিপি «৪৮২৯১৩»
رمز عبور من «kabul» است
کد تایید «۴۸۲۹۱۳»`
  .trim()
  .split('\n');

const HARMLESS = `
I forgot my password
I forgot my USCIS password. Can you reset it?
my password is not working
What is my password?
Is the password required?
I forgot my password, call me at (305) 555-0142
I lost my password on 03/04/2027 and my receipt is IOE0912345678
Where is the access code on form I-797C?
My A-number is A123-456-789
my number is 123 456 789
zip code 10001
Boston MA 02203
I live at 1234 Main St, what is the code of the building
I changed my password recently
my password stopped working
esqueci minha senha ontem
j'ai perdu mon mot de passe hier
我的密码是什么
shu bisir iza ma re7t
Do I need a social security card for the I-765?
I paid $1,440 with my card in 2026
Did I pass the N-400 test on June 1, 2027?
My humanitarian parole ends 2027-04-24
The hearing is at 8:30am in room 1234, 26 Federal Plaza
H-1B or EB-2
I have no password and my hearing is Tuesday
my password expired my phone is 305 555 0142
my password is locked since 12/03
the bus pass is expensive
the fine is 998000 dollars
olvidé la contraseña de la aplicación
la orden en mi contra es definitiva
write to ana1985@example.com please
https://egov.uscis.gov/casestatus
olvidé mi contraseña, ¿qué hago?
mi contraseña es incorrecta
mwen bliye modpas mwen
نسيت كلمة السر
emta maw3ed el Ma7kama
我忘记密码了，电话是3055550142
j'ai oublié mon mot de passe
я забыл пароль
tôi quên mật khẩu rồi
mera password kya hai
رمز عبورم را فراموش کردم`
  .trim()
  .split('\n');

const SEEDED = { seed: 7, numRuns: 200 };
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xff10];
const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
const inScript = (number, zero) => number.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));

describe('removeSecrets', () => {
  test.each(SECRETS)('removes only the secret from %s', (line) => {
    expect(removeSecrets(line.replace(/[«»]/g, ''))).toEqual({ text: line.replace(/«.*»/, SECRET_MARK), found: true });
  });

  test.each(SECRETS)('finds nothing more in what is left of %s', (line) => {
    expect(removeSecrets(line.replace(/«.*»/, SECRET_MARK)).found).toBe(false);
  });

  test.each(HARMLESS)('leaves %s as typed', (line) => {
    expect(removeSecrets(line)).toEqual({ text: line, found: false });
  });

  test.each([
    ['on the next line', 'password:\nbutterfly', 'butterfly'],
    ['after a word that describes it', 'мой пароль от сайта солнышко', 'солнышко'],
    ['after a year', 'born 1985 123-45-6789', '6789'],
    ['after an amount', 'pay 500 4111111111111111', '1111'],
  ])('a secret %s is removed', (_, typed, secret) => expect(removeSecrets(typed).text).not.toContain(secret));

  // A pattern that backtracks would hang here, and the test would time out.
  test.each(['1', '1 ', '1-', '1,', 'a', 'a.', 'a@', 'a1', '!', '?a', '"', 'password is ', 'passwrd ', '密码'])(
    'a long paste of "%s" does not hide the secret after it',
    (piece) => {
      const typed = `${piece.repeat(20_000 / piece.length)}\nmy password is butterfly`;
      expect(removeSecrets(typed).text.slice(-20)).not.toContain('butterfly');
    },
  );

  test('a code is removed in any digits, on either side of a cue in any language', () => {
    const cues = fc.constantFrom(
      'code',
      'código',
      'kòd',
      'رمز',
      '验证码',
      'код',
      'mã xác minh',
      'कोड',
      'ਕੋਡ',
      'কোড',
      'کد',
    );
    fc.assert(
      fc.property(cues, digits('4,8'), fc.constantFrom(...ZEROS), fc.boolean(), (cue, number, zero, cueFirst) => {
        const around = (value) => (cueFirst ? `${cue} ${value}` : `${value} ${cue}`);
        expect(removeSecrets(around(inScript(number, zero))).text).toBe(around(SECRET_MARK));
      }),
      SEEDED,
    );
  });

  test('receipt numbers, A-numbers and phone numbers stay, even beside talk of a password', () => {
    const reference = fc.oneof(
      digits(10).map((number) => `IOE${number}`),
      digits(9).map((number) => `A${number}`),
      digits(4).map((number) => `305-555-${number}`),
    );
    fc.assert(
      fc.property(reference, (value) => !removeSecrets(`I forgot my password but I have ${value}`).found),
      SEEDED,
    );
  });

  test('any text comes back whole unless something was marked', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 80 }), (typed) => {
        const { text, found } = removeSecrets(typed);
        return found ? text.includes(SECRET_MARK) : text === typed;
      }),
      SEEDED,
    );
  });
});
