import type { AppThunk } from '../../redux/store';
import type { RealtimeEvent } from '../../services/realtime';
import { api, type TableState, type TakeawayOrder, type TillItem } from '../generated';
import type { TableUpdate } from '../generatedEvents';

interface LiveItems {
  listTables: TableState;
  listTakeawayOrders: TakeawayOrder;
  listTills: TillItem;
}

/** The parts of the query cache that a realtime event can make stale. */
export const CACHE_TAGS = {
  listTables: { type: 'live', id: 'tables' },
  getTableTotals: { type: 'live', id: 'tableTotals' },
  listTakeawayOrders: { type: 'live', id: 'takeaway' },
  listTills: { type: 'live', id: 'tills' },
  receipts: 'receipts',
  events: 'events',
  messages: 'messages',
  sales: 'sales',
} as const;

export type CacheTagName = keyof typeof CACHE_TAGS;

// The generated endpoints share the tag "live". Separate ids let each one be refetched alone.
api.enhanceEndpoints({
  endpoints: {
    listTables: { providesTags: [CACHE_TAGS.listTables] },
    getTableTotals: { providesTags: [CACHE_TAGS.getTableTotals] },
    listTakeawayOrders: { providesTags: [CACHE_TAGS.listTakeawayOrders] },
    listTills: { providesTags: [CACHE_TAGS.listTills] },
  },
});

/**
 * Replaces `item` in each cached list of its branch. Returns the list's tag name if a list lacks
 * the item, whose position only the server knows, or has a pending response that can predate it.
 */
function replaceListItem<Name extends keyof LiveItems>(
  name: Name,
  item: LiveItems[Name],
): AppThunk<CacheTagName[]> {
  const endpointName: keyof LiveItems = name;
  return (dispatch, getState) => {
    let isStale = false;
    const matchingArgs = api.util
      .selectCachedArgsForQuery(getState(), endpointName)
      .filter(({ branchId }) => !branchId || branchId === item.branchId);
    for (const args of matchingArgs) {
      const isPending = dispatch(api.util.getRunningQueryThunk(endpointName, args)) !== undefined;
      const { patches } = dispatch(
        api.util.updateQueryData(endpointName, args, (page) => {
          const index = page.items.findIndex(({ id }) => id === item.id);
          if (index !== -1) {
            page.items[index] = item;
          }
        }),
      );
      isStale ||= isPending || patches.length === 0;
    }
    return isStale ? [endpointName] : [];
  };
}

function applyTableUpdate(update: TableUpdate): AppThunk<CacheTagName[]> {
  return (dispatch) => {
    const listTags: CacheTagName[] = update.isRemoved
      ? ['listTables']
      : dispatch(replaceListItem('listTables', update));
    return [...listTags, 'getTableTotals', 'receipts'];
  };
}

/** Patches the query cache with `event`, and returns the tag names that need a refetch. */
export function applyRealtimeEvent(event: RealtimeEvent): AppThunk<CacheTagName[]> {
  return (dispatch) => {
    switch (event.name) {
      case 'table:update':
        return dispatch(applyTableUpdate(event.payload));
      case 'takeaway:update':
        return [...dispatch(replaceListItem('listTakeawayOrders', event.payload)), 'receipts'];
      case 'till:update':
        return dispatch(replaceListItem('listTills', event.payload));
      case 'audit:new':
        return ['events'];
      case 'message:status':
        return ['messages'];
      case 'sales:update':
        return ['sales'];
      default:
        // A newer server can emit events that this version does not know.
        return [];
    }
  };
}
