import groupBy from 'lodash/groupBy';

import type { ReportDef } from '../../../api/generated';
import type { ListSection } from '../../../components/lists/GroupedList';
import { i18n } from '../../../i18n';

export type CatalogSection = ListSection<ReportDef> & { title: string };

/** Returns a section per category, in the server's order. */
export function groupByCategory(reports: ReportDef[]): CatalogSection[] {
  const titles: Partial<Record<string, string>> = i18n.t('reports.categories', {
    returnObjects: true,
  });
  return Object.entries(groupBy(reports, 'category')).map(([category, data]) => ({
    key: category,
    title: titles[category] ?? i18n.t('reports.categories.other'),
    data,
  }));
}

/** Keeps the reports whose title, description or category contains every word of `search`. */
export function filterSections(sections: CatalogSection[], search: string): CatalogSection[] {
  const terms = search.toLowerCase().split(/\s+/);
  return sections.map((section) => ({
    ...section,
    data: section.data.filter(({ title, description }) => {
      const text = `${title} ${description} ${section.title}`.toLowerCase();
      return terms.every((term) => text.includes(term));
    }),
  }));
}
