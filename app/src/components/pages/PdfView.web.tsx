import { usePdfPictures } from '../../hooks/usePdfPictures.web';
import { useWords } from '../../hooks/useWords';
import { Callout, Spinner } from '../ui';
import { ZoomView } from './ZoomView';

/** Drawn by us: phone browsers cannot show a PDF inside a page. */
export function PdfView({ bytes }: { bytes: Uint8Array }) {
  const { explanation } = useWords().words;
  const { value: pictures, failed } = usePdfPictures(bytes);
  if (failed) return <Callout tone="error" message={explanation.pages.failed} />;
  return pictures ? <ZoomView pictures={pictures} /> : <Spinner />;
}
