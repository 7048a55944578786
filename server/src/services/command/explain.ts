import { readFile } from 'node:fs/promises';
import { type Explanation, LANGUAGES } from '@notice/core';
import { readReaderSettings } from '../../utils/settings';
import { explain as explainLetter } from '../explain';
import { createReader, ReadingError } from '../reading';

export async function explain(paths: string[], options: { language: string; json?: boolean }) {
  const language = LANGUAGES.find((known) => known === options.language);
  if (!language) throw new Error(`The language must be one of: ${LANGUAGES.join(' ')}.`);
  const files = await Promise.all(paths.map((path) => readFile(path)));
  const reader = await createReader(readReaderSettings(process.env));
  try {
    const explanation = await explainLetter(reader, files, language);
    console.log(options.json ? JSON.stringify(explanation, null, 2) : asText(explanation));
  } catch (error) {
    throw error instanceof ReadingError && error.file ? new Error(`${paths[error.file - 1]}: ${error.message}`) : error;
  } finally {
    await reader.close();
  }
}

/** In the order of the app's screen. */
function asText(explanation: Explanation): string {
  const { warning, keyDates, details, terms } = explanation;
  const paragraphs = [
    [explanation.title, explanation.sender],
    [warning && `! ${warning.text}`, ...(warning?.reasons ?? []).map(({ text }) => `! ${text}`)],
    ...keyDates.map((date) => [
      `${date.label}: ${[date.dateInWords, date.timeInWords].filter(Boolean).join(', ')}`,
      ...[`"${date.originalText}"`, ...date.notes, date.passed?.label, date.passed?.advice].map(
        (line) => line && `  ${line}`,
      ),
    ]),
    [explanation.dateNote],
    [explanation.attorneyReason && `! ${explanation.attorneyReason}`],
    [explanation.summary, explanation.whyItMatters],
    explanation.nextSteps.map((step, i) => `${i + 1}. ${step}`),
    ...details.map(({ label, values }) => [
      label,
      ...values.map(({ text, quoted }) => (quoted ? `  "${text}"` : `  ${text}`)),
    ]),
    terms.map(({ term, meaning }) => `${term}: ${meaning}`),
    explanation.receiptNumbers,
    explanation.sourceLinks.map(({ title, url }) => `${title}: ${url}`),
    [explanation.factsNote, explanation.disclaimer],
  ];
  // A quote from a PDF could hold a terminal's control codes.
  const printable = (line: string) => line.replace(/\p{Cc}/gu, ' ');
  return paragraphs
    .map((lines) => lines.flatMap((line) => (line ? printable(line) : [])).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
