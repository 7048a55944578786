// The words by which a letter says whose date it is.
import { cue } from '../../../../utils/cue';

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
  '(dhs|government|department|security) (s |has |filed an )?(appeal(s|ed)?|challenges)|appeal of (the )?(dhs|department|government)',
  '(dhs|government|department) s motion ~ (is|will be)',
  '(filed by|appealing party) (the )?dhs',
);
export const GOVERNMENT_LOST = cue(
  '^order the ((dhs|department|government)( s)? appeal|appeal of (the )?(dhs|department)) is dismissed$',
);
