/** Months in the order of the season, as the first and last of each unbroken run. */
export function seasonRuns(months: readonly number[]): { first: number; last: number }[] {
  const runs: { first: number; last: number }[] = [];
  for (const month of months) {
    const run = runs.at(-1);
    if (run && month === (run.last % 12) + 1) run.last = month;
    else runs.push({ first: month, last: month });
  }
  return runs;
}
