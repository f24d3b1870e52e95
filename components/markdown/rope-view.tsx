import { type ComponentType, memo, type ReactElement } from 'react';
import { Stack } from '../ui/stack';
import type { Rope } from './rope';

type ItemView<Item> = ComponentType<{ item: Item; first: boolean }>;

interface GroupProps {
  node: unknown[];
  depth: number;
  first: boolean;
  Item: ItemView<unknown>;
}

const Group = memo(function Members({ node, depth, first, Item }: GroupProps): ReactElement {
  return (
    <Stack>
      {node.map((child, index) =>
        depth === 0 ? (
          <Item key={index} item={child} first={first && index === 0} />
        ) : (
          <Group key={index} node={child as unknown[]} depth={depth - 1} first={first && index === 0} Item={Item} />
        ),
      )}
    </Stack>
  );
});

/** `Item` should be memoised. */
export function RopeView<Item>({ rope, Item }: { rope: Rope<Item>; Item: ItemView<Item> }): ReactElement {
  return <Group node={rope} depth={2} first Item={Item as ItemView<unknown>} />;
}
