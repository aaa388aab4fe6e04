import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { type Appearance, preferencesChanged } from '../../redux/preferencesSlice';
import { AppearanceIcon } from '../../theme/icons';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const sheet = useDisclosure();
  const title = t('settings.appearance.title');
  return (
    <>
      <ListRow
        icon={AppearanceIcon}
        title={title}
        trailing={
          <AppText variant="secondary" color="textSecondary">
            {t(`settings.appearance.${appearance}`)}
          </AppText>
        }
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={appearance}
          onChange={(value) => dispatch(preferencesChanged({ appearance: value }))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
