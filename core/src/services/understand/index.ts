import type { Day } from '../../utils/calendar';
import { bareFacts, type Doubt, type Facts, isEvent, needsAction } from '../../utils/facts';
import { uniqueBy } from '../../utils/lists';
import type { Lens, PageReading } from '../../utils/reading';
import { withoutAccessCodes } from './access-codes';
import { withCrops } from './crops';
import { datesOf } from './dates';
import { verifierFor } from './dates/verify';
import { detailsOf } from './details';
import { aNumbersOf, receiptNumbersOf } from './details/numbers';
import { outcomeOf } from './details/outcome';
import { recognise } from './kind';
import { cluesOf } from './kind/clues';
import { KIND_CUES } from './kind/cues';
import { layOut, type Page } from './layout/letter';
import { arrange, coveredSpots, isBlurry } from './pages';
import { areSeveralLetters } from './several-letters';

/** Any doubt puts the confidence under 0.6, where the warning begins. */
const IN_DOUBT = 0.55;

/**
 * What a letter says. With a `lens`, each value read from a photo is confirmed by a second reading and gets its crop.
 * No access code is in the result.
 */
export async function understand(readings: PageReading[], today: Day, lens?: Lens): Promise<Facts> {
  const arranged = arrange(readings);
  const { pages, hidden } = withoutAccessCodes(arranged.pages);
  const found = await factsOf(pages, today, lens);
  const doubts = uniqueBy([...arranged.doubts, ...found.doubts], ({ reason, page }) => `${reason} ${page}`);
  const confidence = Math.min(found.confidence, ...pages.map((page) => page.confidence), doubts.length ? IN_DOUBT : 1);
  const facts = {
    ...found,
    doubts,
    confidence: Math.round(confidence * 100) / 100,
    pageCount: readings.length,
    reordered: arranged.reordered || undefined,
    hasAccessCode: hidden.length > 0,
  };
  return lens ? withCrops(facts, lens, hidden) : facts;
}

async function factsOf(pages: Page[], today: Day, lens?: Lens): Promise<Facts> {
  const letter = layOut(pages);
  const clues = cluesOf(letter);
  const { kind, confidence, doubt, scamSigns } = recognise(letter, clues);
  if (kind === 'not-a-notice' && pages.every(isBlurry)) return { ...bareFacts('unreadable'), confidence: 0 };

  const doubts: Doubt[] = doubt ? [{ reason: doubt }] : [];
  const known = { ...bareFacts(kind), sender: clues.sender.agency, confidence, scamSigns, doubts };
  // A scam's dates, numbers and demands are not to be repeated.
  if (kind === 'suspected-scam') return known;

  const verify = verifierFor(pages, lens);
  const outcome = outcomeOf(letter, kind);
  const [dates, receiptNumbers] = await Promise.all([
    datesOf(letter, { kind, outcome }, today, verify),
    receiptNumbersOf(letter, verify),
  ]);
  const hasEvent = dates.dates.some(isEvent);
  if (areSeveralLetters(pages)) doubts.push({ reason: 'several-letters' });
  const mayHaveADate = Boolean(KIND_CUES[kind]?.periods || KIND_CUES[kind]?.event);
  const hasADate = dates.dates.some(needsAction);
  if (kind !== 'not-a-notice') doubts.push(...coveredSpots(pages, mayHaveADate && !hasADate));
  return {
    ...known,
    ...dates,
    ...detailsOf(letter, kind, hasEvent),
    doubts: [...doubts, ...dates.doubts],
    outcome,
    receiptNumbers,
    aNumbers: aNumbersOf(letter),
    application: clues.application,
    formNumber: clues.forms[0],
  };
}
