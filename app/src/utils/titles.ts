const OFFICIAL_NAME_AT_END = /^(.+?)\s*[(（]((?:[^()（）]|\(\w\))+)[)）]$/;

/**
 * A kind's title in plain words, and the name that the paper gives it. Each gets a line of its own: brackets that wrap
 * around English are garbled in right-to-left text.
 */
export function splitTitle(title: string): { plain: string; official?: string } {
  const [, plain = title, official] = OFFICIAL_NAME_AT_END.exec(title) ?? [];
  return { plain, official };
}
