import uniqBy from 'lodash/uniqBy';

import type { ListSection } from '../../components/lists/GroupedList';

/** Groups `items` by branch, in the order of their first appearance. */
export function groupByBranch<Item extends { branchId: string; branchName: string }>(
  items: Item[],
): Required<ListSection<Item>>[] {
  return uniqBy(items, 'branchId').map(({ branchId, branchName }) => ({
    key: branchId,
    title: branchName,
    data: items.filter((item) => item.branchId === branchId),
  }));
}
