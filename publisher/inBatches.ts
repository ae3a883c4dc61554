/** As many as Node has threads for the work of native libraries. */
const AT_ONCE = 4;

/** Works on a few items at a time, and gives the results in the items' order. */
export async function inBatches<Item, Result>(
  items: Item[],
  work: (item: Item, position: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let done = 0; done < items.length; done += AT_ONCE) {
    const batch = items.slice(done, done + AT_ONCE);
    results.push(...(await Promise.all(batch.map((item, at) => work(item, done + at)))));
  }
  return results;
}
