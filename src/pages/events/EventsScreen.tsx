import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTab } from './ActivityTab';
import { StaffTab } from './StaffTab';
import { Screen } from '../../components/layout/Screen';
import { SubTabs } from '../../components/layout/SubTabs';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  // Unlike the focus, this stays true while a detail screen covers the tab.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Events');
  return (
    <Screen title={t('navigation.Events')} subtitle={t('dates.last7Days')}>
      <SubTabs
        tabs={[
          {
            name: 'Activity',
            title: t('events.activity'),
            content: <ActivityTab isTabSelected={isTabSelected} />,
          },
          { name: 'ByStaff', title: t('events.byStaff'), content: <StaffTab /> },
        ]}
      />
    </Screen>
  );
}
