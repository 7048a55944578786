// The words by which a letter moves a date, calls it off or keeps it.
import { cue } from '../../../../utils/cue';

export const FORMER = cue(
  'previously|originally|formerly|^(as )?(previous|original|earlier|former|prior|old)|earlier (set|scheduled)',
  '(previous|original|earlier|former|prior|old) (due |filing |response |master |individual |biometrics? |asylum )?(date|deadline|day|time|hearing|appointment|interview|ceremony|check in|setting|schedule)',
  '(our (previous|original|earlier|prior)|(the|an) (previous|earlier|prior)) (notice|letter|order)',
  '(was|were|had been|had) (previously |originally )?(scheduled|set|booked|asked|told|instructed|due)',
  '^(from|was)$|not on$|^no (hearing|interview) on$|to cancel (the|your)|(presently|currently) due$|you asked to (change|move|reschedule)|had planned|(release|excuse) you from',
  'had been (ordered|directed|instructed|notified)',
  '(unable to|cannot|can no longer) (hold|conduct|keep)|(takes the|in) place of',
  '(cancell?ed|vacated|withdrawn|descheduled|cancellation|released|rescinded|dropped|struck|withdrew|superseded|replaces|supersedes|instead of|rather than)',
  '(told|asked) you to|(gave|allowed) you',
  'to (reschedule|move|postpone|continue|change|advance) (your|the) ~ (of|on|(set|scheduled) for)$',
  '(notice|letter) (which|that) set|^which (had )?(set|scheduled|gave)',
  '(moved|changed|rescheduled|reset|continued|adjourned|postponed|advanced) from',
);
/** Its last word would otherwise end "rescheduled … for", which announces the new date. */
export const ONCE_SET_FOR = cue(
  '(previously|originally|formerly|earlier|initially|had been|(that|which) was) (scheduled|set|booked|calendared) (for|on)$',
  '(rescheduled|moved|changed|reset|postponed|cancell?ed) (your|the) ~ (scheduled|set|booked) (for|on)$',
);
export const CURRENT = cue(
  'new|now|instead( on)?$|^instead (please|you|we|the|your)|in its place|revised|amended|replacement|next|(moved|changed|rescheduled|rebooked|reset|continued|adjourned|postponed|advanced) ~ (to|for|until)',
  '^to$|should (have )?read|takes its place|(moved|brought) (up|forward) to|will (be (interviewed|seen|heard)|see you)',
);
export const REPLACES = cue(
  'new|now|instead( on)?$|^instead (please|you|we|the|your)|in its place',
  '(is|been) (moved|rescheduled|rebooked|reset|advanced) (up )?(to|for)$|should (have )?read$',
);
export const CALLED_OFF = cue(
  '^be (hereby )?(cancell?ed|vacated|removed from the calendar)',
  '(is|was|been|are|being|stands) (hereby |now |therefore |accordingly |consequently |thus |also |both |all |each )*(cancell?ed|vacated|withdrawn|postponed|descheduled|called off|void|superseded|replaced|stricken|struck|released|rescinded|(taken|removed) (off|from))',
  '(is|was|been) (hereby )?(rescheduled|moved|changed|reset|continued|adjourned|advanced)',
  'no longer',
  'no (hearing|interview) will (be held|take place)|had to be (moved|cancell?ed|postponed)',
  'off (the )?(court s )?(calendar|docket)',
  '(will|would) (therefore )?not (take place|be held|go (forward|ahead)|work for you)|is lifted|given to (someone|another)',
  '^(cancell?ed|vacated)',
  '(cancell?ed|vacated) (by|on)',
);
export const CALLS_SOMETHING_OFF = cue(
  '(hearing|interview|appointment|ceremony|date|deadline)s? ~ (is|are|was|were|been) (hereby |now |therefore |accordingly )?(cancell?ed|vacated|postponed|(taken|removed) (off|from))',
  '(hearing|interview|appointment|ceremony) ~ will not (take place|be held|go (forward|ahead))',
  'to cancel ~ (hearing|interview|appointment|ceremony)',
);
export const NAMED_ABOVE = cue(
  '(hearing|interview|appointment|ceremony|date) (shown |listed |mentioned |noted |named |described |identified )?above',
  'above (referenced |listed )?(hearing|interview|appointment|ceremony)',
  '^(that|said) (hearing|interview|appointment|ceremony|date)',
);
export const CALLS_OFF_BELOW = cue(
  '(following (hearing|interview|appointment|ceremony)|(hearing|interview|appointment|ceremony) (shown |listed |described |named |identified )?below) (has been|is|was) (hereby )?(cancell?ed|vacated|postponed|(taken|removed) (off|from))',
  '(cancel|cancell?ed|vacated) the following (hearing|interview|appointment|ceremony)',
  '(cancel|cancell?ed|vacated) ~ (hearing|interview|appointment|ceremony) (shown|listed|described) (here|below)',
);
/** An old date that still holds. */
export const KEPT_BEFORE = cue(
  '(appear|attend|report|proceeds?|forward|held|place|due) ~ as (previously|originally)',
  '(remains?|still|stays) (set|scheduled|due|on|obliged|required)|must still',
);
export const KEPT_AFTER = cue(
  '(remains?|stays) (in (full )?(effect|force|place)|unchanged|the same|as|on|set|scheduled)',
  '(is|are) (unchanged|still (set|scheduled|on|in effect))',
  '(is|has) not (been )?(cancell?ed|changed|moved|vacated|affected|extended)|is neither (cancell?ed|vacated|continued)',
  'will (proceed|go forward)',
  'stands$',
);
export const ASKED_FOR = cue(
  '(moved|moves|asked|asks|request(s|ed)?|motion|sought|seeks) ~ (extend|extension|continue|continuance|reschedule|postpone|move|advance) ~ (to|until)( the)?$',
  '(you|respondent|counsel) (requested|asked for|proposed)( a| the)?( new)?( date| time| appointment)?( of| on| for)?$',
  '(you|respondent|counsel|applicant) (has |have )?(asks?|asked|requests?|requested|moves?|moved|seeks?|wants|would like) ~ (until|through|time to|back to)$',
  'propos(es|ed|ing) (to ~ by|a new (date|deadline) of)$',
  '(asks?|asked|asking|requests|requesting) that ~ (rescheduled|continued|moved|reset) (to|for)$',
  '^(requested|proposed|preferred) ~ date',
  'date (requested|proposed)$',
);
export const REQUEST_GRANTED = cue(
  '(motion|request|extension|continuance) ~ (granted|approved)',
  '(granted|approved|grants) (your|the|that) ~ (motion|request)',
);
export const REQUEST_REFUSED = cue(
  '(motion|request|extension|continuance) ~ (denied|refused|declined|(cannot be|not|not been) (granted|approved))',
  '(denied|denies|(cannot|unable to) (grant|approve)) (your|the|that) ~ (motion|request)',
);
export const POINTS_BACK = cue(
  '^(that|this|the above|the earlier|the original|it|both)',
  'that (date|deadline) (is|has been)|(held|appear) ~ (at|on) that (time|date|day)',
  '^(because|due to) ~ (that|this) (date|hearing|appointment|interview)',
);
const NOT_TO_COME = '(do|does|should|need) not (need to |have to )?(appear|come|go|report|attend|return)';
export const STAY_AWAY = cue(NOT_TO_COME, 'excused from|no appearance is (required|necessary|needed)');
export const STAY_AWAY_THAT_DAY = cue(`${NOT_TO_COME} ~ that (day|date)`);
export const CALLS_IT_OFF = cue(
  '^(please )?do not (appear|come|report)( to (the|this|our) office)?$|^you ~ should not (attend|appear)$',
  '(the|your|this) (appointment|interview|ceremony|hearing) (is|has been) (hereby |therefore )?(cancell?ed|vacated)',
);
export const TO_BE_SET = cue('to be (set|determined|scheduled|announced|calendared|assigned)', 'tbd|tba');
