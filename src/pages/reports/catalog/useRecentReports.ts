import { useFocusEffect } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useCallback, useState } from 'react';

import type { ReportDef } from '../../../api/generated';
import { useAppSelector } from '../../../redux/hooks';
import { selectCacheNamespace } from '../../../redux/sessionSlice';
import { readJson, writeJson } from '../../../services/jsonStorage';

const MAX_RECENT_COUNT = 3;

interface RecentReports {
  recentReports: ReportDef[];
  recordUse: (reportId: string) => Promise<void>;
}

async function loadRecentIds(storageKey: string): Promise<string[]> {
  return (await readJson<string[]>(storageKey)) ?? [];
}

/** Keeps the last opened of `reports` on the device, per user and business. */
export function useRecentReports(reports: ReportDef[]): RecentReports {
  const storageKey = `recentReports:${useAppSelector(selectCacheNamespace)}`;
  const [recentIds, setRecentIds] = useState<string[]>([]);

  // Loading only on focus keeps a tablet's list from shifting while the user selects from it.
  useFocusEffect(
    useCallback(() => {
      void loadRecentIds(storageKey).then(setRecentIds);
    }, [storageKey]),
  );

  return {
    recentReports: recentIds.flatMap((id) => reports.filter((report) => report.id === id)),
    recordUse: async (reportId) => {
      const reportIds = uniq([reportId, ...(await loadRecentIds(storageKey))]);
      await writeJson(storageKey, reportIds.slice(0, MAX_RECENT_COUNT));
    },
  };
}
