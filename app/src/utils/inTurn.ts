/** A queue: each job starts when the one before it has ended, well or badly. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(job: () => Promise<Value>): Promise<Value> => {
    const turn = last.then(job);
    last = turn.catch(() => undefined);
    return turn;
  };
}

export type Turns = ReturnType<typeof createTurns>;
