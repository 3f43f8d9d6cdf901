import { useState } from 'react';

import { useOnlineMutation } from '../useOnlineMutation';

interface ServerOrder<Item> {
  items: Item[];
  isSaving: boolean;
  onReorder: (items: Item[]) => Promise<void>;
}

/** Shows a new order at once, and returns to the stored one if `saveOrder` fails. */
export function useServerOrder<Item extends { id: string }>(
  storedItems: Item[],
  saveOrder: (ids: string[]) => Promise<void>,
): ServerOrder<Item> {
  const [preview, setPreview] = useState<{ items: Item[]; replacedItems: Item[] } | null>(null);
  const save = useOnlineMutation(saveOrder);

  async function reorder(items: Item[]): Promise<void> {
    setPreview({ items, replacedItems: storedItems });
    if (!(await save.run(items.map((item) => item.id)))) setPreview(null);
  }

  // The preview lasts until the pulled order has been read back, which is after the save resolves.
  const items = preview?.replacedItems === storedItems ? preview.items : storedItems;
  return { items, isSaving: save.isPending, onReorder: reorder };
}
