import { useState } from 'react';

import { useIsTablet } from './useIsTablet';

/** Selects an item for the detail pane on a tablet, and passes it to `openScreen` on a phone. */
export function useDetailSelection<Item>(
  openScreen: (item: Item) => void,
): [selection: Item | undefined, selectItem: (item: Item) => void] {
  const [selection, setSelection] = useState<Item>();
  return useIsTablet() ? [selection, setSelection] : [undefined, openScreen];
}
