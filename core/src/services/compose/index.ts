export { CATALOGUE, KINDS_BY_AGENCY, wordsFor } from './catalogue';
export { compose, ownSentencesOf } from './compose';
export { ABOUT_A_MISSING_DATE, type DateEntry, withAddedDate, withEditedDate, withKind, withoutDate } from './edits';
export { type Detail, type Explanation, explanationSchema, type KeyDate } from './explanation';
export { formatDay, formatTime } from './format';
export { isPredictive } from './predictions';
export { datesToKeep } from './key-dates';
export { isUncertain } from './warning';
