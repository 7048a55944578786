import type { Piece } from '../page/lines';
import type { Grey } from '../pixels';

export type Format = 'pdf' | 'heic' | 'image';

/** A page's pixels, with either its exact text or a small copy in which to look for text. */
export type OpenedPage = { image: Grey; pieces: Piece[] } | { image: Grey; small: Grey };
