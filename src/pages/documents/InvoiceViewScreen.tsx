import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareInvoiceButton } from './ShareInvoiceButton';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useServices } from '../../services/ServicesContext';

export type InvoiceViewParams = { documentId: string };

export function InvoiceViewScreen({ route }: StaticScreenProps<InvoiceViewParams>): ReactElement {
  const { t } = useTranslation();
  const { HtmlDocumentView } = useServices();
  const query = useCachedQuery(api.endpoints.getDocument, { id: route.params.documentId });
  const title = t('documents.invoiceView');
  return (
    <Screen title={title} subtitle={query.data?.number}>
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton hasIcons={false} />}
        errorMessage={t('documents.detailLoadFailed')}
      >
        {(invoice) => (
          <>
            <HtmlDocumentView title={title} html={invoice.viewHtml ?? ''} />
            <ActionBar>
              <ShareInvoiceButton invoice={invoice} />
            </ActionBar>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
