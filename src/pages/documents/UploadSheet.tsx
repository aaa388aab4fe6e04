import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenDocument } from './useOpenDocument';
import { documentsApi } from '../../api/documentsApi';
import type { Permission } from '../../api/generated';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Column } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { type Option, OptionList } from '../../components/sheets/OptionSheet';
import { useBranches } from '../../hooks/useBranches';
import { useIsOffline } from '../../hooks/useIsOffline';
import { showSuccessToast } from '../../services/feedback';
import { useServices } from '../../services/ServicesContext';
import { UploadIcon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';

const INVOICE_MIME_TYPES = ['application/pdf', 'application/xml', 'text/xml'];

interface UploadSheetProps {
  permission: Permission;
  onClose: () => void;
}

export function UploadSheet({ permission, onClose }: UploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const openDocument = useOpenDocument();
  const isOffline = useIsOffline();
  const [isPicking, setIsPicking] = useState(false);
  const [uploadDocument, mutation] = documentsApi.useUploadDocumentMutation();
  const [branchId, setBranchId] = useState(permission.allBranches ? null : permission.branchIds[0]);
  const options: Option<string | null>[] = [
    ...(permission.allBranches ? [{ value: null, label: t('documents.wholeBusiness') }] : []),
    ...useBranches('doc.upload').map(({ id, name }) => ({ value: id, label: name })),
  ];

  async function pickAndUpload(): Promise<void> {
    setIsPicking(true);
    const file = await filePicker.pickFile(INVOICE_MIME_TYPES).finally(() => setIsPicking(false));
    if (!file) {
      return;
    }
    const { data } = await uploadDocument({ bodyUploadDocument: { file, branchId } });
    if (data) {
      onClose();
      showSuccessToast(
        t(data.alreadyImported ? 'documents.upload.alreadyImported' : 'documents.upload.added'),
      );
      openDocument(data.linkedDocument?.id ?? data.id);
    }
  }

  return (
    <BottomSheet
      title={t('documents.upload.title')}
      subtitle={t('documents.upload.subtitle')}
      hasList
      onClose={onClose}
    >
      <OptionList options={options} value={branchId} onChange={setBranchId} />
      <Column gap="md" style={styles.footer}>
        <SubmitButton
          icon={UploadIcon}
          label={t('documents.upload.chooseFile')}
          mutation={mutation}
          isDisabled={isOffline || isPicking}
          messagesByCode={t('documents.upload.errors', { returnObjects: true })}
          onPress={pickAndUpload}
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.screen, paddingTop: 0 } });
