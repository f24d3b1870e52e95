const FAN_OUT = 16;

/**
 * A list in groups of groups. Changing its tail copies only the last groups, so the others keep their identity,
 * and React passes over them whole. That keeps the cost of a delta the same however long the reply is.
 */
export type Rope<Item> = Item[][][];

function replaceTail(node: unknown[], span: number, start: number, items: unknown[]): unknown[] {
  if (span === 1) return [...node.slice(0, start), ...items];
  const next = node.slice(0, Math.floor(start / span));
  for (let kept = start % span, taken = 0; kept > 0 || taken < items.length; taken += span - kept, kept = 0) {
    const child = (node[next.length] ?? []) as unknown[];
    next.push(replaceTail(child, span / FAN_OUT, kept, items.slice(taken, taken + span - kept)));
  }
  return next;
}

/** The first `start` items of the rope, and then `items`. */
export function withTail<Item>(rope: Rope<Item>, start: number, items: Item[]): Rope<Item> {
  return replaceTail(rope, FAN_OUT ** 2, start, items) as Rope<Item>;
}

export function itemAt<Item>(rope: Rope<Item>, index: number): Item | undefined {
  return rope[Math.floor(index / FAN_OUT ** 2)]?.[Math.floor(index / FAN_OUT) % FAN_OUT]?.[index % FAN_OUT];
}
