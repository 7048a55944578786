import { findCues, isCue } from './cues';
import { hasSecretShape } from './shapes';
import { SECRET_MARK, tokenize } from './tokens';
import { cuedValues, pairedValues } from './values';

export { SECRET_MARK };

/**
 * Takes passwords, PINs, one-time and access codes, invoice IDs, and Social Security and card numbers out of typed
 * text, and leaves `SECRET_MARK` in their place. Everything else stays as typed.
 */
export function removeSecrets(text: string): { text: string; found: boolean } {
  const tokens = tokenize(text, isCue);
  const cues = findCues(tokens);
  const secret = new Set([...cuedValues(tokens, cues), ...pairedValues(tokens, cues)]);
  tokens.forEach((token, index) => hasSecretShape(token, tokens[index + 1]) && secret.add(index));

  const pieces = tokens.map(({ gap, raw }, index) => {
    if (!secret.has(index)) return gap + raw;
    return secret.has(index - 1) ? '' : gap + SECRET_MARK;
  });
  const cleaned = pieces.join('') + text.slice(tokens.at(-1)?.end ?? 0);
  return { text: cleaned, found: cleaned !== text };
}
