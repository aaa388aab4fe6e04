import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentsTab } from './DocumentsTab';
import { ReservationsTab } from './ReservationsTab';
import { UploadSheet } from './UploadSheet';
import type { FilterParams } from './useListFilters';
import type { DocumentKind, DocumentStatus } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { SubTabs } from '../../components/layout/SubTabs';
import { useBusiness } from '../../hooks/useBusiness';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermissions';
import { UploadIcon } from '../../theme/icons';

const KINDS: DocumentKind[] = [
  'e_invoice',
  'supplier_invoice',
  'order',
  'delivery_note',
  'return',
  'cancellation',
];

export type DocumentsParams =
  { screen: DocumentKind; params: FilterParams<DocumentStatus> } | undefined;

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const uploadPermission = usePermission('doc.upload');
  const uploadSheet = useDisclosure();
  return (
    <Screen
      title={t('navigation.Documents')}
      subtitle={business.name}
      actions={
        uploadPermission && (
          <IconButton
            icon={UploadIcon}
            label={t('documents.upload.title')}
            onPress={uploadSheet.open}
          />
        )
      }
    >
      <SubTabs
        tabs={[
          ...KINDS.map((kind) => ({
            name: kind,
            title: t(`documents.tabs.${kind}`),
            content: <DocumentsTab kind={kind} />,
          })),
          {
            name: 'reservation',
            title: t('documents.tabs.reservation'),
            content: <ReservationsTab />,
          },
        ]}
      />
      {uploadSheet.isOpen && uploadPermission && (
        <UploadSheet permission={uploadPermission} onClose={uploadSheet.close} />
      )}
    </Screen>
  );
}
