export interface OutgoingFile {
  name: string;
  mime: string;
  /** Produces the file piece by piece, so that a large one is never in memory whole. */
  fill(write: (bytes: Uint8Array) => void): Promise<void> | void;
}
