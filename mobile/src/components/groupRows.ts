import { getGroupPosition, type GroupPosition } from './ListGroup';

interface GroupedRow<Item, Group> {
  item: Item;
  group: Group;
  position: GroupPosition;
  /** The row under its group's heading. */
  isFirst: boolean;
}

/** Flattens `items` into list rows, group by group in the order of first appearance. */
export function groupRows<Item, Group>(
  items: Item[],
  getGroup: (item: Item) => Group,
): GroupedRow<Item, Group>[] {
  return [...new Set(items.map(getGroup))].flatMap((group) =>
    items
      .filter((item) => getGroup(item) === group)
      .map((item, index, groupItems) => ({
        item,
        group,
        position: getGroupPosition(index, groupItems.length),
        isFirst: index === 0,
      })),
  );
}
