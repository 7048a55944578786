import { fill } from '@notice/core';
import { useMemo, useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { PDF } from '../../utils/pageFiles';
import { Chip, Row, Stack } from '../ui';
import { PdfView } from './PdfView';
import { ZoomView } from './ZoomView';

type Page = { bytes: Uint8Array; mime: string };

/** Photos scroll as one letter. A PDF needs a viewer of its own, so with one among them each file is shown alone. */
export function PageViewer({ pages }: { pages: Page[] }) {
  const { capture, explanation } = useWords().words;
  const [shown, setShown] = useState(0);
  const page = pages[shown];
  const alone = useMemo(() => (page ? [page] : []), [page]);
  if (pages.every(({ mime }) => mime !== PDF)) return <ZoomView pictures={pages} />;

  return (
    <Stack style={{ flex: 1 }}>
      {pages.length > 1 && (
        <Row wrap role="radiogroup" aria-label={explanation.pages.title}>
          {pages.map(({ mime }, index) => (
            <Chip
              key={index}
              role="radio"
              label={fill(mime === PDF ? capture.pdf : capture.page, { number: index + 1 })}
              selected={index === shown}
              onPress={() => setShown(index)}
            />
          ))}
        </Row>
      )}
      {page?.mime === PDF ? (
        <PdfView key={shown} bytes={page.bytes} />
      ) : (
        <ZoomView pictures={alone} firstNumber={shown + 1} />
      )}
    </Stack>
  );
}
