import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { usePermissionCheck } from '../../hooks/usePermissions';
import { MessageIcon, ScanIcon } from '../../theme/icons';

const TOOLS = [
  { name: 'PriceUpdate', icon: ScanIcon, permission: 'price.edit' },
  { name: 'Messages', icon: MessageIcon, permission: 'message.send' },
] as const;

export function ToolsGroup(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPermission = usePermissionCheck();
  const tools = TOOLS.filter((tool) => hasPermission(tool.permission));
  if (tools.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('settings.tools')}>
      {tools.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`navigation.${name}`)}
          hasChevron
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </ListGroup>
  );
}
