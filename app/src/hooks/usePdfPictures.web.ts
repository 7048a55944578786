import { useCallback } from 'react';
import { drawPdf } from '../services/capture/draw.web';
import { JPEG } from '../utils/pageFiles';
import { useLoaded } from './useLoaded';

export const usePdfPictures = (pdf: Uint8Array) =>
  useLoaded(useCallback(async () => (await drawPdf(pdf)).map((bytes) => ({ bytes, mime: JPEG })), [pdf]));
