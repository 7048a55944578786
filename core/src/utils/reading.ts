/** A rectangle on a page that has been turned upright and straightened, in that page's pixels. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How check boxes appear in a line's text. */
export const MARK = { ticked: '☒', empty: '☐', unclear: '⍰' } as const;

/** A run of text with no wide gap in it: two table cells or two columns are two lines. */
export interface Line {
  text: string;
  box: Box;
  /** For each UTF-16 unit of `text`: how sure the reader is, from 0 to 1. */
  confidences: number[];
  /** For each UTF-16 unit of `text`: the x of its centre on the page. */
  centres: number[];
}

export interface PageReading {
  width: number;
  height: number;
  /** `text` is a PDF's own exact text; `image` was recognised from pixels. */
  source: 'text' | 'image';
  /** Mean confidence of the page's characters; 0 when there are none. */
  confidence: number;
  /** In no promised order. */
  lines: Line[];
  /** The ends of lines that break off at glare or a finger. */
  covered?: Box[];
}

/** A place on a page. Pages count from 1, across all the files of a letter. */
export interface Spot {
  page: number;
  box: Box;
}

/** A closer look at pages that were read, for as long as their pixels are held. */
export interface Lens {
  /** Reads the spot again, in ways that can fail differently from the first reading: one text for each way. */
  readAgain(spot: Spot): Promise<string[]>;
  /** A small picture of the spot as a `data:` URI, with every `hidden` box on that page blacked out. */
  crop(spot: Spot, hidden: Box[]): Promise<string>;
}
