import { useFocusEffect } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useCallback, useState } from 'react';

import type { ReportDef } from '../../../api/generated';
import { useAppSelector } from '../../../redux/hooks';
import { selectCacheNamespace } from '../../../redux/sessionSlice';
import { readJsonList, writeJson } from '../../../services/jsonStorage';

const MAX_RECENT_COUNT = 3;

interface RecentReports {
  recentReports: ReportDef[];
  recordUse: (reportId: string) => Promise<void>;
}

/** Keeps the last opened of `reports` on the device, per user and business. */
export function useRecentReports(reports: ReportDef[]): RecentReports {
  const storageKey = `recentReports:${useAppSelector(selectCacheNamespace)}`;
  const [recentIds, setRecentIds] = useState<string[]>([]);

  // Loading only on focus keeps a tablet's list from shifting while the user selects from it.
  useFocusEffect(
    useCallback(() => {
      void readJsonList<string>(storageKey).then(setRecentIds);
    }, [storageKey]),
  );

  return {
    recentReports: recentIds.flatMap((id) => reports.filter((report) => report.id === id)),
    recordUse: async (reportId) => {
      const reportIds = uniq([reportId, ...(await readJsonList<string>(storageKey))]);
      await writeJson(storageKey, reportIds.slice(0, MAX_RECENT_COUNT));
    },
  };
}
