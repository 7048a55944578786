import { useEffect, useMemo } from 'react';
import { viewerFile } from '../services/capture/pdfFile';
import { useLoaded } from './useLoaded';

/** The address of a file that holds the PDF for as long as it is on screen. */
export function usePdfFile(bytes: Uint8Array) {
  const file = useMemo(() => viewerFile(bytes), [bytes]);
  useEffect(() => file.remove, [file]);
  return useLoaded(file.write);
}
