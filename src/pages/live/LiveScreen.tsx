import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RealtimeStatus } from './RealtimeStatus';
import { TablesTab } from './TablesTab';
import { TakeawayTab } from './TakeawayTab';
import { TillsTab } from './TillsTab';
import { Screen } from '../../components/layout/Screen';
import { SubTabs } from '../../components/layout/SubTabs';

export type LiveParams = { screen: 'Tables' | 'Takeaway' | 'Tills' } | undefined;

export function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.Live')} subtitle={<RealtimeStatus />}>
      <SubTabs
        tabs={[
          { name: 'Tables', title: t('live.tables.title'), content: <TablesTab /> },
          { name: 'Takeaway', title: t('live.takeaway.title'), content: <TakeawayTab /> },
          { name: 'Tills', title: t('live.tills.title'), content: <TillsTab /> },
        ]}
      />
    </Screen>
  );
}
