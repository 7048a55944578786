// The words by which a letter says what a date or period is for.
import { cue } from '../../../../utils/cue';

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
  '^(fee )?receipt (is )?valid',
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
    'respond|response|reply|answer|evidence|submit|resubmit|send|provide|rebuttal|contact|contest|argument|explanation|unless you apply',
  ),
};
