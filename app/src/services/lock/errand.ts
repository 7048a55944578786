/** The camera opens within moments. An older errand is one that never ended, and excuses nothing. */
const LONGEST_START_MS = 30_000;

let startedAt: number | undefined;

/** Runs something that takes the user out of the app, such as the camera, so that coming back does not lock it. */
export async function onErrand<Value>(errand: () => Promise<Value>): Promise<Value> {
  startedAt = Date.now();
  try {
    return await errand();
  } finally {
    startedAt = undefined;
  }
}

export const isLeavingOnErrand = () => startedAt !== undefined && Date.now() - startedAt < LONGEST_START_MS;
