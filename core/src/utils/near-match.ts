/** Whether `phrase` occurs in `text` with at most `slips` characters changed, lost or added (Sellers' algorithm). */
export function occursWithSlips(phrase: string, text: string, slips: number): boolean {
  // With n slips, one of n + 1 pieces is intact: a cheap way to pass over nearly every text.
  const pieceLength = Math.floor(phrase.length / (slips + 1));
  let broken = 0;
  while (!text.includes(phrase.slice(broken * pieceLength, (broken + 1) * pieceLength))) {
    if (++broken > slips) return false;
  }

  let costs = Array.from({ length: phrase.length + 1 }, (_, i) => i);
  for (const character of text) {
    const next = [0];
    for (let i = 1; i <= phrase.length; i++) {
      const changed = (costs[i - 1] ?? 0) + (phrase[i - 1] === character ? 0 : 1);
      next.push(Math.min(changed, (costs[i] ?? 0) + 1, (next[i - 1] ?? 0) + 1));
    }
    if ((next.at(-1) ?? 0) <= slips) return true;
    costs = next;
  }
  return false;
}
