interface Identified {
  id: string;
}

export function findById<Item extends Identified>(items: Item[], id: string | undefined) {
  return items.find((item) => item.id === id);
}

/** For references that the data's integrity guarantees. */
export function getById<Item extends Identified>(items: Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`No record has id ${id}`);
  return item;
}

/** Replaces the record with the ID of `item` at its index, or appends `item`. */
export function upsertById<Item extends Identified>(items: Item[], item: Item): Item[] {
  const index = items.findIndex(({ id }) => id === item.id);
  const result = [...items];
  result[index === -1 ? items.length : index] = item;
  return result;
}

export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Computes each result once per argument object. The argument must never be mutated. */
export function memoizeByIdentity<Key extends object, Result>(compute: (key: Key) => Result) {
  const results = new WeakMap<Key, Result>();
  return (key: Key): Result => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}

const nameCollator = new Intl.Collator('de');

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(first.name, second.name));
}
