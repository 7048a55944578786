import type { PDFiumPage } from '@hyzyla/pdfium';
import { MARK } from '@notice/core';
import type { Piece } from '../page/lines';
import type { PrintedText } from './types';

/** PDFium's C functions. The library wraps none that give a character's place, so we call them as it does. */
type Pdfium = Record<`_FPDF${string}`, (...values: number[]) => number> & {
  HEAPU8: Uint8Array;
  wasmExports: { malloc(size: number): number; free(pointer: number): void };
};

const INVISIBLE_TEXT = 3;
const PATH_OBJECT = 2;
const IMAGE_OBJECT = 3;
const LINK_ANNOTATION = 2;
/** An image over this share of the page is a scan, or may hold part of the letter. */
const LARGE_IMAGE = 0.2;
/** A path of so few segments and over so many points long is one rule or frame. */
const RULE = { segments: 5, length: 30 };
const MOST_CHARACTERS = 20_000;
const GLYPHS: Record<string, string> = {
  '□': MARK.empty,
  '❑': MARK.empty,
  '☑': MARK.ticked,
  '⊠': MARK.ticked,
  '■': MARK.unclear,
  '\u0002': '-',
  '\u00ad': '-',
};

/**
 * The page's own text, if that is all there is to see. A scan's hidden text is often bad OCR, and the values of form
 * fields are in no text layer: such pages are read from their pixels.
 */
export function visibleTextOf(page: PDFiumPage, scale: number): PrintedText | undefined {
  const pdfium: Pdfium = page['module'];
  const call = (name: string, ...values: number[]) => pdfium[`_FPDF${name}`]?.(...values) ?? 0;
  const handle: number = page['pageIdx'];
  const text: number = page['loadTextPage']();
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scratch = pdfium.wasmExports.malloc(16);
  const floats = () => new Float32Array(pdfium.HEAPU8.buffer, scratch, 4);
  const indexes = (count: number) => Array.from({ length: Math.max(0, count) }, (_, i) => i);

  function sizeOf(object: number) {
    call('PageObj_GetBounds', object, scratch, scratch + 4, scratch + 8, scratch + 12);
    const [left = 0, bottom = 0, right = 0, top = 0] = floats();
    return { width: right - left, height: top - bottom };
  }

  function mayDrawABox(object: number): boolean {
    const type = call('PageObj_GetType', object);
    if (type !== PATH_OBJECT) return type > PATH_OBJECT;
    const { width, height } = sizeOf(object);
    return Math.max(width, height) < RULE.length || call('Path_CountSegments', object) > RULE.segments;
  }

  function showsMore(object: number): boolean {
    if (call('PageObj_GetType', object) !== IMAGE_OBJECT)
      return call('TextObj_GetTextRenderMode', object) === INVISIBLE_TEXT;
    const { width, height } = sizeOf(object);
    return width * height > LARGE_IMAGE * originalWidth * originalHeight;
  }
  /** A form object is a group of others; scanners often wrap their page in one. */
  const withMembers = (object: number, depth = 0): number[] =>
    depth > 4
      ? []
      : [
          object,
          ...indexes(call('FormObj_CountObjects', object)).flatMap((i) =>
            withMembers(call('FormObj_GetObject', object, i), depth + 1),
          ),
        ];

  function isFilledIn(index: number): boolean {
    const annotation = call('Page_GetAnnot', handle, index);
    const subtype = call('Annot_GetSubtype', annotation);
    call('Page_CloseAnnot', annotation);
    return subtype !== LINK_ANNOTATION;
  }

  try {
    const count = call('Text_CountChars', text);
    const objects = indexes(call('Page_CountObjects', handle)).flatMap((i) =>
      withMembers(call('Page_GetObject', handle, i)),
    );
    if (count > MOST_CHARACTERS || call('Page_GetRotation', handle) !== 0) return undefined;
    if (indexes(call('Page_GetAnnotCount', handle)).some(isFilledIn) || objects.some(showsMore)) return undefined;

    call('_GetPageBoundingBox', handle, scratch);
    const [pageLeft = 0, pageTop = 0] = floats();
    const pieces: Piece[] = [];
    let unmapped = 0;
    let lastMiddle = 0;
    for (const i of indexes(count)) {
      const raw = String.fromCodePoint(call('Text_GetUnicode', text, i));
      // PDFium invents spaces and line ends; the gaps below decide those.
      if (/\s/.test(raw) && call('Text_IsGenerated', text, i)) continue;
      if (call('Text_HasUnicodeMapError', text, i) || Math.sin(call('Text_GetCharAngle', text, i) / 2) > 0.5)
        unmapped++;
      call('Text_GetLooseCharBox', text, i, scratch);
      const [left = 0, top = 0, right = 0, bottom = 0] = floats();
      // The tail of a J reaches back under the space before it.
      call('Text_GetCharOrigin', text, i, scratch, scratch + 8);
      const [origin = left] = new Float64Array(pdfium.HEAPU8.buffer, scratch, 1);
      const box = {
        left: ((origin > left && origin < right ? origin : left) - pageLeft) * scale,
        right: (right - pageLeft) * scale,
        middle: (pageTop - (top + bottom) / 2) * scale,
        height: (top - bottom) * scale,
      };
      addCharacter(pieces, GLYPHS[raw] ?? raw.normalize('NFKC'), box, box.middle - lastMiddle);
      lastMiddle = box.middle;
    }
    // Text with no known letters, set sideways, or drawn as outlines is there only for the eye.
    if (unmapped > count / 10 || (count < 30 && objects.length > 0)) return undefined;
    return { pieces, hasDrawings: objects.some(mayDrawABox) };
  } finally {
    pdfium.wasmExports.free(scratch);
  }
}

/** `drop` is measured from the character before, so that the line of a tilted stamp stays whole. */
function addCharacter(pieces: Piece[], text: string, box: Omit<Piece, 'glyphs'>, drop: number) {
  const piece = pieces.at(-1);
  const gap = piece ? (box.left - piece.right) / piece.height : Infinity;
  // A typewriter font's space is as wide as its letters, which can be wider than some fonts say that they are tall.
  const widestGap = piece ? Math.max(0.9, (1.1 * (box.right - box.left)) / piece.height) : 0.9;
  const continues = piece && Math.abs(drop) < 0.4 * piece.height && gap > -1.5 && gap < widestGap;
  const glyph = { text, confidence: 1, x: (box.left + box.right) / 2 };
  // Some programs make bold type by printing each letter twice.
  const last = piece?.glyphs.at(-1);
  if (continues && last?.text === text && Math.abs(last.x - glyph.x) < 0.3 * (box.right - box.left)) return;
  if (/\s/.test(text)) {
    if (continues) piece.glyphs.push({ ...glyph, text: ' ' });
  } else if (continues) {
    if (gap > 0.14) piece.glyphs.push({ text: ' ', confidence: 1, x: (piece.right + box.left) / 2 });
    piece.glyphs.push(glyph);
    piece.right = Math.max(piece.right, box.right);
  } else if (box.height > 0 && box.right > box.left) pieces.push({ ...box, glyphs: [glyph] });
}
