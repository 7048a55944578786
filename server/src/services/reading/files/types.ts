import type { Piece } from '../page/lines';
import type { Grey } from '../pixels';

export type Format = 'pdf' | 'heic' | 'image';

export interface PrintedText {
  pieces: Piece[];
  /** Something besides text and rules is drawn, which could be a check box. */
  hasDrawings: boolean;
}

/** A page's pixels, with either its exact text or a small copy in which to look for text. */
export type OpenedPage = { image: Grey; text: PrintedText } | { image: Grey; small: Grey };
