import { cue } from '../../../utils/cue';
import type { Quote } from '../../../utils/facts';
import { minBy } from '../../../utils/lists';
import type { Letter, Passage } from '../layout/letter';
import { isConditional } from '../statements';

/** From the plainest statement of a reason to the weakest. */
const REASONS = [
  cue(
    '(denied|deny|denying|rejected|rejecting|returned|returning|revoked?|revoking|refused|ineligible) ~ (because|due to|since)',
    '^because ~ (denied|rejected|revoked)',
    'abandoned and (is )?denied|is (therefore )?denied as abandoned',
  ),
  cue('(following|these) reasons?( s)?$', '^reasons?( s)?( for ~)?$'),
  cue(
    '(you|petitioner|applicant|evidence|record|reply|response) ~ (not|failed to|neither) ~ (establish(ed)?|shown?|demonstrated?|met|meet|prove[dn]?|submit(ted)?|respond(ed)?|appear(ed)?|overcome)',
  ),
  cue(
    '(records?|evidence|review) (shows?|indicates?|reveals?|revealed)',
    'you are (not eligible|ineligible|inadmissible)',
    'is inadmissible',
    '(officer|inspector|memorandum|investigation) (found|states|reports)|(unable to|could not) (verify|be verified)|testimony conflicted|(you testified|you admitted) that',
  ),
];
/** What may follow, and the paragraph on unlawful presence that denials print whatever their reason. */
const NO_REASON = cue('(will|may) (be|result)', 'present in the united states contrary to law');
const LONGEST = 500;

/** The letter's own words for why it says no. */
export function reasonOf(letter: Letter): Quote | undefined {
  const stated = REASONS.flatMap((reason, rank) =>
    letter
      .find(reason)
      .filter(({ passage }) => !passage.isSmallPrint && !isConditional(passage.text) && !NO_REASON.test(passage.text))
      .map(({ passage }) => ({ rank, passage: rank === 1 ? letter.passages[passage.index + 1] : passage })),
  );
  const passage = minBy(stated, ({ rank }) => rank)?.passage;
  return passage && { text: withNextSentence(letter, passage), page: passage.page };
}

/** The facts and the rule that they break are often two sentences. */
function withNextSentence(letter: Letter, { text, index, paragraph }: Passage): string {
  const next = letter.passages[index + 1];
  return next?.paragraph === paragraph && text.length + next.text.length < LONGEST ? `${text} ${next.text}` : text;
}
