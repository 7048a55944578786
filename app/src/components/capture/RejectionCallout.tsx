import { fill } from '@notice/core';
import type { ReactNode } from 'react';
import type { Rejection } from '../../hooks/useDraft';
import { useWords } from '../../hooks/useWords';
import { MAX_PAGES, MAX_PDF_MEGABYTES } from '../../utils/pageFiles';
import { Callout } from '../ui';

/** Names a file that could not be used, the cause and the remedy. */
export function RejectionCallout({ rejection, children }: { rejection: Rejection; children?: ReactNode }) {
  const { problems } = useWords().words.capture;
  const { problem, name, megabytes = MAX_PDF_MEGABYTES } = rejection;
  return (
    <Callout tone="error" title={name || undefined} message={fill(problems[problem], { megabytes, max: MAX_PAGES })}>
      {children}
    </Callout>
  );
}
