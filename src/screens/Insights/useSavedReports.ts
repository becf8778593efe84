import uniqBy from 'lodash/uniqBy';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { insightsReportSchema, type InsightsReport } from '../../../domain/api/insights';
import { useServices } from '../../device/services';
import { parseStoredJson } from '../../device/storage';
import { useAppSelector } from '../../store/hooks';
import { selectAuthor } from '../../store/selectors';

const MAX_SAVED_REPORTS = 6;

const savedReportsSchema = z.array(insightsReportSchema);

function addReport(reports: InsightsReport[], report: InsightsReport): InsightsReport[] {
  const getRangeKey = ({ current }: InsightsReport) => `${current.from}/${current.to}`;
  return uniqBy([report, ...reports], getRangeKey).slice(0, MAX_SAVED_REPORTS);
}

/** Saves `latest` on the phone. Returns the saved reports, newest first, or null until read. */
export function useSavedReports(latest: InsightsReport | undefined): InsightsReport[] | null {
  const { keyValueStore } = useServices();
  const author = useAppSelector(selectAuthor);
  // Keys with the cache's prefix are removed with the cache.
  const storageKey = author && `cache/${author.userId}/${author.studioId}/insights`;
  const [savedReports, setSavedReports] = useState<InsightsReport[] | null>(null);

  useEffect(() => {
    let isCancelled = false;

    async function updateReports(key: string) {
      const stored = parseStoredJson(savedReportsSchema, await keyValueStore.getItem(key)) ?? [];
      if (isCancelled) return;
      const reports = latest ? addReport(stored, latest) : stored;
      setSavedReports(reports);
      if (latest) await keyValueStore.multiSet([[key, JSON.stringify(reports)]]);
    }

    // A storage failure costs only the offline copy.
    if (storageKey) updateReports(storageKey).catch(() => setSavedReports([]));
    return () => {
      isCancelled = true;
    };
  }, [keyValueStore, storageKey, latest]);

  return savedReports;
}
