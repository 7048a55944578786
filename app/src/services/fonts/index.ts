import type { Script } from '../../utils/tokens';

/** Phones have every font built in (see app.config.js), so there is nothing to load. */
export const loadFont: (script: Script) => void = () => {};
