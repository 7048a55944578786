import { cue } from '../../../utils/cue';

// The words by which a letter says what a date or period is for.

/** Words that lead up to a date. The one nearest to the date counts. */
export const LEADS = {
  expiry: cue(
    '(valid|good|authorized|admitted|admit|paroled|extended|stay) (to|until|through|thru)( date)?',
    'expir(es|e|y|ation|ing)( date)?( on)?',
    '(status|parole|authorization|validity|stay|card|permit) ~ (ends?|terminates?|terminated|until|through)( on| effective| as of)?',
    '(termination|end) date',
  ),
  'valid-from': cue('valid from', '(validity|valid|approved|authorized) (period|dates?|for|from)', 'start date'),
  deadline: cue(
    '(by|before|until)( the)?( close of business| end of (the )?(business )?day)?( on)?( the)?( this date| the following date| date)?$',
    '(no|not) later than',
    '(by|before) the date (stamped|shown|written|entered|given|printed|below)',
    'on or before|to and including|before the end of$',
    '(arrives?|arriving|received|submitted|filed|postmarked|reach(es|ing) us) after$',
    '(accept|consider|receive) ~ through$|(time|year|period) is up( on)?$|cut off',
    'due',
    'deadlines?',
    '(last|final) (day|date)',
    '(record|period|window|time|opportunity) ~ (closes?|ends?|lapses?|runs? (out|through|to))( on)?$',
    '(held|open|kept|have|has|given|allowed) ~ through$',
    'postmark(ed)?',
    '(respond|response|reply|pay|payment|filing|call up|appeal|return|submit|submission|cut off) (by|date)',
  ),
  event: cue(
    'hearing|interview|appointment|ceremony|oath|check in|report|reporting|appear|appearance|surrender|pick up|biometrics?|fingerprint(s|ing)?',
    '(re)?scheduled|date and time|date time|day and date|time and hour|^when|come|present yourself|deliver|return',
  ),
  history: cue(
    'birth|born|dob|priority date|(received|receipt|filing|filed|arrival|entry|approval|issued?) date|date (received|filed|reported|of (entry|arrival|filing|admission))',
    '(entered|arrived|admitted|filed|received|served|mailed|issued|approved|denied|signed|dated|sent|retrieved|printed|arrested|interviewed|booked|paid|made|taken)( (on|as of))?( or about)?( the)?$',
    '(hearing|interview) (was )?(held|conducted)( on)?$',
    'time of (arrival|entry|service|issuance)',
    '^(received|filed) ~ (court|eoir|uscis|board|clerk|mailroom)',
    'passport ~ expir(es|y|ation)( date)?',
    '(received|complete|completed|pending|accepted) ~ as of$',
  ),
};

export const TIME_RUNS_OUT = cue(
  '(time|period|right|window) (to|for) (appeal|respond|answer|file|filing)',
  '(appeal|filing|response) (period|time|window)',
);

/** Words after a date, or in the next sentence, that make it a last day. */
export const TRAILS_A_DEADLINE = cue(
  '^(is|as) (the|your) (last day|latest|deadline|due date|cut off)',
  '^(will not be|is not|cannot be) (considered|accepted|reviewed)',
  '^(or (earlier|sooner|before)|at the latest)',
);
export const FOR_AN_EVENT = cue('^(at # # (a|p) m )?for (a|an|your) ~ (hearing|interview)');
export const BY_THEN = cue('(by|before|no later than) (then|that (day|date))');
/** A table's verdict on one of its rows. */
export const ROW_CALLED_OFF = cue(
  '^(cancell?ed|vacated|withdrawn|postponed|descheduled|superseded|void|moved|off calendar)',
);
/** Without any of these, a sentence asks for nothing and sets nothing. */
export const CALLS_FOR = cue(
  'must|shall|should|will|please|required?|needs?|due|deadline|(is|are) (re)?(set|scheduled|to|ordered|directed|summoned)',
  '^(report|appear|come)',
);

/** A form's edition and its paperwork approval are printed on every copy. */
export const FORM_STAMP = cue('omb', '(rev|revised|edition|version)( date)?$', 'form (i|n|g|ds|eoir) ?#(a|b|c|d|e)?$');

/** A date to watch the mail by, and others like it: nothing is lost on that day. */
export const NO_DUTY = cue(
  'if you (do|have) not (receive|received|hear|heard|get)',
  'if ~ ((heard?|received?) (nothing|no)|(has|does) not (arrived?|come))',
  '(we|uscis|you) (should|expect to) (receive|hear|get|mail|decide)',
  '(we|uscis) ~ (estimate|anticipate)|(intended|planned|proposed) (departure|travel|trip)',
  '(code|link) ~ (expires?|valid|lapses|works?|working|used)',
  'release date|(projected|estimated) release',
  'we received your ~ (ahead of|before|within) (its|the) (due date|deadline)',
  '(offices?|centers?|courthouse|building) ~ (closed|closes|reopens?)',
);

export const BEGINS = cue('(on or after|no (earlier|sooner) than|not before|beginning|starting|as early as)( on)?$');

/** Without these words, a span of dates in a sentence is that of a lease, a job or a fine. */
export const VALIDITY = cue(
  'valid|validity|authorized|authorization|approved|granted|admitted|paroled?|status|extended|extension|effective|deferred action',
);
/** The letter describes the holder's own papers, whose dates ask for nothing. */
export const RECITES = cue(
  '(you|petitioner|applicant|respondent) (also )?(submitted|provided|presented|stated|testified|listed|claimed)',
  '(records?|evidence|letter|documents?) (shows?|indicates?|reflects?|states?)',
  'lease|contract|insurance|licen(s|c)e|itinerary',
);

export const VISIT_MADE = cue('^(today s|this|last) (check in|report|visit)( date)?$');
export const TELLS_THE_PAST = cue(
  '(was|were) (admitted|paroled|interviewed|released)',
  '^(following|after|at|having passed) (your|the) (interview|hearing)',
);

export const FORMER = cue(
  'previously|originally|formerly|^(as )?(previous|original|earlier|former|prior|old)|earlier (set|scheduled)',
  '(previous|original|earlier|former|prior|old) (due |filing |response |master |individual |biometrics? |asylum )?(date|deadline|day|time|hearing|appointment|interview|ceremony|check in|setting|schedule)',
  '(our (previous|original|earlier|prior)|(the|an) (previous|earlier|prior)) (notice|letter|order)',
  '(was|were|had been|had) (previously |originally )?(scheduled|set|booked|asked|told|due)',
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
  '^to$|should (have )?read|takes its place|(moved|brought) (up|forward) to|will be (interviewed|seen|heard)',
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
  '(remains?|still|stays) (set|scheduled|due|on)',
);
export const KEPT_AFTER = cue(
  '(remains?|stays) (in (full )?(effect|force|place)|unchanged|the same|as|on|set|scheduled)',
  '(is|are) (unchanged|still (set|scheduled|on|in effect))',
  '(is|has) not (been )?(cancell?ed|changed|moved|vacated|affected|extended)',
  'will (proceed|go forward)',
  'stands$',
);
export const ASKED_FOR = cue(
  '(moved|moves|asked|asks|request(s|ed)?|motion|sought|seeks) ~ (extend|extension|continue|continuance|reschedule|postpone|move|advance) ~ (to|until)( the)?$',
  '(you|respondent|counsel) (requested|asked for|proposed)( a| the)?( new)?( date| time| appointment)?( of| on| for)?$',
  '(you|respondent|counsel|applicant) (has |have )?(asks?|asked|requests?|requested|moves?|moved|seeks?|wants|would like) ~ (until|through|time to|back to)$',
  'propos(es|ed|ing) to ~ by$',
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
export const STAY_AWAY = cue(NOT_TO_COME, 'excused from');
export const STAY_AWAY_THAT_DAY = cue(`${NOT_TO_COME} ~ that (day|date)`);
export const TO_BE_SET = cue('to be (set|determined|scheduled|announced|calendared|assigned)', 'tbd|tba');

export const EVENTS = {
  biometrics: cue(
    'biometrics?|fingerprint(s|ing)?|asc|vac|ofc|(application support|applicant service|visa application) center',
  ),
  hearing: cue('hearing|immigration (judge|court)|trial|master|merits'),
  appointment: cue('interview|ceremony|oath|check in|report|reporting|surrender|pick up|consular appointment'),
};

export const PURPOSES = {
  appeal: cue('appeals?|motions?|petition for review|i-290b|n-336|eoir-2(6|9)|request (for )?a hearing'),
  pay: cue('pay|paid|payment|bond|amount due'),
  depart: cue('depart|departure|leave'),
  file: cue('file|filed|filing|briefs?|pleadings|applications?|exhibits|witness list'),
  respond: cue(
    'respond|response|reply|answer|evidence|submit|resubmit|send|provide|rebuttal|contact|contest|argument|explanation',
  ),
};

export const PARTIES = {
  other: cue(
    'dhs|the government|government s|department of homeland security|the department|opposing party|chief counsel|opla|appellee',
  ),
  holder: cue(
    'you|your|respondents?|applicants?|petitioner|(both|the|all) parties|each (party|side)|either party|both sides|appealing party|appellant',
  ),
};
export const ONLY_A_PARTY = cue(
  '^(the )?(dhs|government|department( of homeland( security)?)?|respondents?|(both|all) parties)$',
);
export const PARTY_HEADING = cue(
  '^(the )?(dhs|government|department( of homeland security)?)( s)? ((shall|must|will|is to|to) (file|submit)( the following)?|filings?|deadlines?)$',
);
export const OPPOSING_PARTY = cue('opposing party|appellee');
export const APPEALING_PARTY = cue('appealing party|appellant');
export const GOVERNMENT_APPEALED = cue(
  '(appeal|appealed) (was )?(filed )?by (the )?(dhs|department|government)',
  '(dhs|government|security) (s|has|filed an) appeal(ed)?',
  '(filed by|appealing party) (the )?dhs',
);
