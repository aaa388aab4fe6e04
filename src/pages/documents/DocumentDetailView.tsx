import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionBar } from './DecisionBar';
import { DocumentLines } from './DocumentLines';
import { DocumentSummary } from './DocumentSummary';
import { InvoiceCheck } from './InvoiceCheck';
import { InvoicePaper } from './InvoicePaper';
import { LinkedDocument } from './LinkedDocument';
import { ShareInvoiceButton } from './ShareInvoiceButton';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ActionBar } from '../../components/layout/ActionBar';
import { DetailFrame } from '../../components/layout/DetailFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton, Skeleton } from '../../components/states/Skeleton';

function DetailSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={36} />
        <Skeleton height={36} />
      </Card>
      <ListSkeleton rowCount={4} hasIcons={false} />
    </>
  );
}

export function DocumentDetailView({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCachedQuery(api.endpoints.getDocument, { id: documentId });
  const { data } = query;
  return (
    <DetailFrame
      title={data?.counterparty ?? t('documents.document')}
      subtitle={data && `${t(`documents.kinds.${data.kind}`)} ${data.number}`}
    >
      <QueryBoundary
        query={query}
        skeleton={<DetailSkeleton />}
        errorMessage={t('documents.detailLoadFailed')}
      >
        {(document) => {
          const invoiceHtml = document.kind === 'e_invoice' ? document.viewHtml : null;
          return (
            <>
              <ScrollPage onRefresh={query.refetch}>
                <DocumentSummary document={document} />
                {document.checks.map((check, index) => (
                  <InvoiceCheck key={index} check={check} invoice={document} />
                ))}
                <DocumentLines document={document} />
                {document.linkedDocument && <LinkedDocument document={document.linkedDocument} />}
                {invoiceHtml !== null && <InvoicePaper html={invoiceHtml} />}
              </ScrollPage>
              {document.canDecide && <DecisionBar invoice={document} />}
              {invoiceHtml !== null && (
                <ActionBar>
                  <Button
                    isFlexible
                    variant="outlined"
                    label={t('documents.fullPage')}
                    onPress={() => navigation.navigate('InvoiceView', { documentId })}
                  />
                  <ShareInvoiceButton invoice={document} />
                </ActionBar>
              )}
            </>
          );
        }}
      </QueryBoundary>
    </DetailFrame>
  );
}
