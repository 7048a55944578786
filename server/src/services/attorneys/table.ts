import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { z } from 'zod';
import { fieldOf } from './columns';

export interface Row {
  /** Where a person finds it: "Line 4" or "Entry 4". */
  place: string;
  cells: [heading: string, text: string][];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the headings may be, under titles and notes. */
const HEADING_LINES = 30;

/** The rows of a CSV or JSON file, in any common encoding. */
export function readRows(bytes: Buffer): Row[] {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  return /^\s*[[{]/.test(text) ? jsonRows(text) : csvRows(text);
}

const scalar = z.union([z.string(), z.number(), z.boolean(), z.null()]);
const entriesSchema = z.array(z.record(z.string(), z.unknown()));
const fileSchema = z.union([
  entriesSchema.transform((entries) => ({ entries })),
  z.object({ entries: entriesSchema, source: scalar.optional(), asOf: scalar.optional() }),
]);

function jsonRows(text: string): Row[] {
  const file = fileSchema.safeParse(JSON.parse(text));
  if (!file.success) throw new Error('The JSON must be a list of entries, or an object with "entries".');
  const { entries, ...shared } = file.data;
  return entries.map((entry, index) => {
    const place = `Entry ${index + 1}`;
    const cells = Object.entries({ ...shared, ...entry }).map(([heading, value]): Row['cells'][number] => {
      const items = z.array(scalar).safeParse([value].flat());
      if (!items.success && fieldOf(heading)) throw new Error(`${place}: ${heading} must be text or a list of texts.`);
      return [heading, items.data?.join(';') ?? ''];
    });
    return { place, cells };
  });
}

function csvRows(text: string): Row[] {
  const { delimiter, headings, line } = findHeadings(text);
  const rows: Row[] = [];
  const below = text.split('\n').slice(line).join('\n');
  parse(below, {
    delimiter,
    relax_column_count: true,
    ltrim: true,
    on_record(record: string[], { lines }) {
      const place = `Line ${line + lines}`;
      const extra = record.slice(headings.length).find((cell) => cell.trim());
      if (extra) throw new Error(`${place}: "${extra}" has no heading. Put quotes around a value with "${delimiter}".`);
      const isData = record.some((cell) => cell.trim()) && record.join() !== headings.join();
      if (isData) rows.push({ place, cells: headings.map((heading, index) => [heading, record[index] ?? '']) });
      return null;
    },
  });
  return rows;
}

/** The first line that, cut at one of the delimiters, names the two required columns. */
function findHeadings(text: string) {
  for (const [index, candidate] of text.split('\n', HEADING_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const [headings = []] = parse(candidate, { delimiter, relax_quotes: true, skip_records_with_error: true });
      const fields = headings.map(fieldOf).filter(Boolean);
      if (!fields.includes('name') || !fields.includes('state')) continue;
      const twice = fields.find((field, position) => fields.indexOf(field) !== position);
      if (twice) throw new Error(`Line ${index + 1}: two columns give "${twice}". Keep one.`);
      return { delimiter, headings, line: index + 1 };
    }
  }
  throw new Error('No line has the headings "name" and "state". Save the sheet as CSV, with a row of headings.');
}
