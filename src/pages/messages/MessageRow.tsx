import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEVEL_APPEARANCES, STATUS_TONES } from './messageAppearance';
import { formatRecipient, formatTillCount } from './messageLabels';
import type { StaffMessageItem } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { StatusLabel } from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';

interface MessageRowProps {
  message: StaffMessageItem;
  onPress: () => void;
}

export function MessageRow({ message, onPress }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  return (
    <ListRow
      leading={<IconTile {...LEVEL_APPEARANCES[message.level]} />}
      title={message.text}
      maxTitleLines={2}
      subtitle={`${formatRecipient(message)} · ${formatRecentTime(message.createdAt)}`}
      trailing={
        <>
          <StatusLabel
            label={t(`messages.statuses.${message.status}`)}
            tone={STATUS_TONES[message.status]}
          />
          {message.status === 'delivered' && (
            <AppText variant="caption" color="textSecondary">
              {formatTillCount(message)}
            </AppText>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
