import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { BusinessSelection } from './useBusinessSelection';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { StatusLabel } from '../../components/StatusLabel';
import { useColors } from '../../theme/ThemeContext';

interface BusinessListProps {
  selection: BusinessSelection;
  /** Labels one business, such as the current one. */
  highlight: { businessId: string | null; label: string };
}

export function BusinessList({ selection, highlight }: BusinessListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { businesses, pendingId, errorMessage, selectBusiness } = selection;
  return (
    <>
      <ListGroup>
        {businesses.map(({ id, name, role }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t(`common.roles.${role}`)}
            leading={<Avatar name={name} isTinted />}
            trailing={
              id === pendingId ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                id === highlight.businessId && (
                  <StatusLabel tone="primary" label={highlight.label} />
                )
              )
            }
            hasChevron
            isDisabled={pendingId !== undefined}
            onPress={() => selectBusiness(id)}
          />
        ))}
      </ListGroup>
      {errorMessage !== undefined && <Notice message={errorMessage} />}
    </>
  );
}
