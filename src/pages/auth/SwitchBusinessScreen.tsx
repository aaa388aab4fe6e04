import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessList } from './BusinessList';
import { useBusinessSelection } from './useBusinessSelection';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { useBusiness } from '../../hooks/useBusiness';

export function SwitchBusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = useBusinessSelection();
  const highlight = { businessId: useBusiness().id, label: t('auth.businessPicker.current') };
  return (
    <Screen isNarrow title={t('auth.businessPicker.switchTitle')}>
      <ScrollPage>
        <BusinessList selection={selection} highlight={highlight} />
      </ScrollPage>
    </Screen>
  );
}
