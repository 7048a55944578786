import { fill } from '@notice/core';
import type { Rejection } from '../services/capture';
import { PDF, type PageProblem } from '../utils/pageFiles';
import type { Notice } from '../utils/records';
import { useWords } from './useWords';

/** The server's reasons that new pages can put right. */
const PAGE_PROBLEMS: Record<string, PageProblem> = {
  'empty-file': 'empty',
  'damaged-file': 'damaged',
  'unsupported-file': 'unsupported',
  'password-protected': 'locked',
  'too-large': 'tooLarge',
  'too-many-pages': 'tooManyPages',
};

/** Why the server refused a notice's pages, if it did. */
export function useRefusal(notice: Notice | undefined): Rejection | undefined {
  const { capture } = useWords().words;
  const problem = PAGE_PROBLEMS[notice?.problem?.code ?? ''];
  if (!notice || !problem) return undefined;
  const number = notice.problem?.file;
  const page = number ? notice.pages[number - 1] : undefined;
  return {
    problem,
    name: number && page ? fill(page.mime === PDF ? capture.pdf : capture.page, { number }) : undefined,
  };
}
