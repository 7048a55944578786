import type { Format } from '../../utils/pageFiles';

export type Source = 'camera' | 'photos' | 'files';

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Upright JPEGs drawn anew from the pixels, so no location or other metadata is left. One for each page. */
  toJpegs(format: Exclude<Format, 'pdf'>): Promise<Uint8Array[]>;
  /** Deletes any unencrypted copy that picking made. */
  discard(): void;
}

export interface Picker {
  /** The ways to add pages besides the camera. */
  uploadSources: Source[];
  /** Photo formats whose every page this platform can draw. */
  formats: Format[];
  pick(source: Source): Promise<PickedFile[] | 'camera-denied'>;
  /** Deletes unencrypted copies left by a run that was cut short. */
  sweep(): void;
}
