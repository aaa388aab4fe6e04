import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordStatusLabel } from './RecordStatusLabel';
import { useOpenDocument } from './useOpenDocument';
import type { DocumentReference } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { LinkIcon } from '../../theme/icons';

export function LinkedDocument({ document }: { document: DocumentReference }): ReactElement {
  const { t } = useTranslation();
  const openDocument = useOpenDocument();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={LinkIcon} />}
        title={t(`documents.kinds.${document.kind}`)}
        subtitle={document.number}
        trailing={<RecordStatusLabel status={document.status} />}
        hasChevron
        onPress={() => openDocument(document.id)}
      />
    </ListGroup>
  );
}
