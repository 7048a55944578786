/** A phone's app is installed whole, so it has nothing to keep. */
export function keepForOffline() {}
