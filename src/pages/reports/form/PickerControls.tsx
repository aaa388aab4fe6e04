import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type PickerProps, PickerSheet } from './PickerSheet';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/filters/Chip';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { EmptyState } from '../../../components/states/EmptyState';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { PersonIcon, ProductIcon, SearchIcon } from '../../../theme/icons';

const ICONS = { product: ProductIcon, customer: PersonIcon };

export function PickerChip({ param, form }: PickerProps): ReactElement {
  const sheet = useDisclosure();
  const selectedName = form.selections[param.name]?.label;
  return (
    <>
      <Chip
        label={selectedName ?? param.label}
        accessibilityLabel={selectedName && `${param.label}: ${selectedName}`}
        icon={ICONS[param.type]}
        opensSheet
        onPress={sheet.open}
      />
      {sheet.isOpen && <PickerSheet param={param} form={form} onClose={sheet.close} />}
    </>
  );
}

/** Replaces the result until a required product or customer is selected. */
export function ParameterPrompt({ param, form }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ScrollPage>
        <EmptyState
          icon={ICONS[param.type]}
          title={t(`reports.picker.${param.type}.prompt`)}
          message={t(`reports.picker.${param.type}.promptMessage`)}
        >
          <Button
            variant="tonal"
            icon={SearchIcon}
            label={t(`reports.picker.${param.type}.browse`)}
            onPress={sheet.open}
          />
        </EmptyState>
      </ScrollPage>
      {sheet.isOpen && <PickerSheet param={param} form={form} onClose={sheet.close} />}
    </>
  );
}
