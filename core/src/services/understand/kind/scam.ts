import { type Cue, cue } from '../../../utils/cue';
import type { Facts } from '../../../utils/facts';
import { unique } from '../../../utils/lists';
import type { Letter, Passage } from '../layout/letter';

type Sign = Facts['scamSigns'][number];

// Real letters demand money, threaten arrest and set short deadlines too. What tells is who gets the money, and how.
const SIGNS: Partial<Record<Sign, Cue>> = {
  'untraceable-payment': cue(
    '(gift|prepaid|itunes|apple|google play|steam|amazon|target|walmart|green dot|vanilla) (debit |gift )?cards?',
    'western union|moneygram|money gram|zelle|venmo|cash app|bitcoin|crypto(currency)?|usdt|btc',
    '(pay|send|sent|payment|paid) ~ (by|via|through|using) paypal',
  ),
  'pay-a-person': cue(
    '(payable|made out|pay|paid|send|sent|wire|wired|transfer) ~ to (officer|agent|mr|mrs|ms|our agent|my (own|personal|bank|account)|the personal)',
    'personal (bank )?account of',
    '(pay|payment) ~ (over the phone|by (tele)?phone)',
  ),
  'asks-password': cue(
    '(send|reply|provide|give|tell|confirm|verify|share|(email|text) (us|me|your|the|back)|write|read|submit|return|supply|forward|call) ~ (passwords?|passcode|login (details|credentials)|(verification|security|one time|two step) code)',
    '(together|along) with your ~ password',
    '^(uscis|myuscis|account|online account) (account )?password$',
  ),
  secrecy: cue('(keep|remain) ~ (secret|confidential) ~ (lawyers?|attorneys?|family)', 'tell (no one|nobody)'),
  'messaging-app': cue('whatsapp|telegram|facebook messenger|wechat'),
  'lottery-win': cue(
    '(you|your name) ~ (won|winner|selected|chosen) ~ (lottery|lucky draw)',
    'lottery winner|you have won',
  ),
  'guaranteed-result': cue(
    '(we|payment) guarantees? ~ (approval|green card|visa)',
    'guaranteed (approval|green card|visa)',
    '(approval|green card|visa) (is )?(100 )?guaranteed',
    '(jump|skip) the (queue|line)',
  ),
};
const SECRECY_ORDER = cue('do not (tell|contact|discuss|inform|consult|call) ~ (lawyers?|attorneys?)');
const WARNS_OF_SCAMS = cue(
  'scam(s|mers?)?|impost(o|e)rs?|beware|fraudsters?|con artists?|victims|crooks|criminals|thieves|cheating you|pose as|is (a )?fraud',
  '^(anyone|if (anyone|someone))',
  'report (it|them)|hang up|(be|is) (suspicious|wary)|pretend(s|ing)?|posing',
  '(callers?|an agent|anyone|anybody|someone|somebody|people|persons?|messages?|calls?|e mails?) (who|that|asking|demanding|claiming)',
);
const DISOWNS = cue(
  'n?ever|not|nobody|no one|cannot|nor|no (officer|employee|official|judge|court|agency)',
  '(create|choose|set|reset) (a|your) (new )?password$',
  '(will|would) ~ ask (you )?(for|to)',
);
const PAYS = cue('pay|payment|fee|charge');
const OFFICIAL_LOOKING_HOST =
  /(?:[\w-]+\.)*[\w-]*(?:uscis|dhs-|ice-?gov|eoir-|immigration-?(?:gov|dept|office))[\w-]*(?:\.[\w-]+)*\.(?:com|org|net|info|us|online|site|co)\b(?!\.gov)|\.gov\.[\w-]+\.(?:com|org|net|info)\b|(?:uscis|dhs|ice|officer|immigration)[\w.-]*@(?:gmail|yahoo|outlook|hotmail|proton)\b/i;

const DEMANDS = cue(
  'must|(has|have|is|are) to be|will be sent|your|(is|are) (also |only |now |temporarily |being )*(accepted|acceptable|payable|received|taken|collected)|we (only |also )?(accept|take)',
  '(^|please |to |and |or )(pay|send|remit|wire|deposit|buy|purchase|transfer|take|use|bring|go|message|text|reply)',
);

/**
 * The signs of a scam that the letter shows. A real letter warns of the same things in words that no list can hold, and
 * must not lose its dates for it: so one passage counts only if it asks for something. If not, it is only a mention.
 */
export function scamSignsOf(letter: Letter): { signs: Sign[]; hasMention: boolean } {
  const hosts = letter.passages.flatMap((passage) => {
    const host = OFFICIAL_LOOKING_HOST.exec(passage.text);
    return host ? [{ sign: 'look-alike-address' as const, passage, end: host.index }] : [];
  });
  const secrecy = letter.find(PAYS).length ? [['secrecy', SECRECY_ORDER] as const] : [];
  const mentions = [
    ...[...(Object.entries(SIGNS) as [Sign, Cue][]), ...secrecy].flatMap(([sign, words]) =>
      letter.find(words).map((hit) => ({ ...hit, sign, end: words === SECRECY_ORDER ? 0 : hit.end })),
    ),
    ...hosts,
  ].filter(({ passage, end }) => !isWarning(passage, end) && (!passage.isSmallPrint || DEMANDS.test(passage.text)));
  const isScam =
    unique(mentions.map(({ passage }) => passage.paragraph)).length > 1 ||
    mentions.some(({ passage }) => !passage.isProse || DEMANDS.test(passage.text));
  return { signs: isScam ? unique(mentions.map(({ sign }) => sign)) : [], hasMention: mentions.length > 0 };
}

const isWarning = ({ text }: Passage, end: number) =>
  WARNS_OF_SCAMS.test(text) || DISOWNS.test(clauseUpTo(text, end)) || isRefusal(text.slice(end));
const clauseUpTo = (text: string, end: number) =>
  text
    .slice(0, end)
    .split(/;|\b(?:but|so|instead|only)\b|, (?=(?:you|send|pay(?! ?pal)|buy)\b)/i)
    .at(-1) ?? '';
const isRefusal = (rest: string) => /^[^;]{0,60}\b(?:not|never) (?:be )?accepted/i.test(rest);
