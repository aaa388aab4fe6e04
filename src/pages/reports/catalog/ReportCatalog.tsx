import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { groupByCategory } from './catalogSections';
import { ReportList, type ReportSelectionProps } from './ReportList';
import { useRecentReports } from './useRecentReports';
import type { ReportDef } from '../../../api/generated';
import { SubTabs } from '../../../components/layout/SubTabs';

interface ReportCatalogProps extends ReportSelectionProps {
  reports: ReportDef[];
}

/** The All sub-tab, and a sub-tab for each category in which the user can run a report. */
export function ReportCatalog({ reports, ...selectionProps }: ReportCatalogProps): ReactElement {
  const { t } = useTranslation();
  const { recentReports, recordUse } = useRecentReports(reports);
  const sections = groupByCategory(reports);

  function selectReport(reportId: string): void {
    Keyboard.dismiss();
    void recordUse(reportId);
    selectionProps.onSelect(reportId);
  }

  const listProps = { ...selectionProps, onSelect: selectReport };
  const allTab = {
    name: 'all',
    title: t('reports.all'),
    content: (
      <ReportList
        {...listProps}
        sections={sections}
        recentReports={recentReports}
        noMatchMessage={t('reports.noMatchMessage')}
      />
    ),
  };
  const categoryTabs = sections.map((section) => ({
    name: section.key,
    title: section.title,
    content: (
      <ReportList
        {...listProps}
        sections={[section]}
        noMatchMessage={t('reports.noMatchInCategoryMessage')}
      />
    ),
  }));
  return <SubTabs tabs={[allTab, ...categoryTabs]} />;
}
