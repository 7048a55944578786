import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// A page's shared pixels are freed only when every thread that saw them has collected its garbage. V8 does not count
// shared memory, so it sees no hurry, and the pages of answered letters would pile up.
setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

/** Long enough to fall after a short letter's reply, and to cost little while letters keep coming. */
const DELAY_MS = 2000;

let timer: NodeJS.Timeout | undefined;

/** Makes this thread let go of the pages that it no longer uses. */
export function freePagesSoon() {
  timer ??= setTimeout(() => {
    timer = undefined;
    collectGarbage();
  }, DELAY_MS).unref();
}
