import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DocumentDetailView } from './DocumentDetailView';

export type DocumentDetailParams = { documentId: string };

export function DocumentDetailScreen({
  route,
}: StaticScreenProps<DocumentDetailParams>): ReactElement {
  return <DocumentDetailView documentId={route.params.documentId} />;
}
