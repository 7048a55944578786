import { useState } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import { usePdfFile } from '../../hooks/usePdfFile';
import { useWords } from '../../hooks/useWords';
import { Callout, Spinner } from '../ui';

/** The phone's own renderer, which zooms with a pinch. */
export function PdfView({ bytes }: { bytes: Uint8Array }) {
  const { capture } = useWords().words;
  const { value: uri, failed } = usePdfFile(bytes);
  const [damaged, setDamaged] = useState(false);
  if (failed || damaged) return <Callout tone="error" message={capture.problems.damaged} />;
  return uri ? <PdfRendererView source={uri} onError={() => setDamaged(true)} /> : <Spinner />;
}
