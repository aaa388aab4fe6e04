import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useBusiness } from '../../hooks/useBusiness';
import { useAppSelector } from '../../redux/hooks';
import { SwitchIcon } from '../../theme/icons';

export function ProfileGroup(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const account = useAppSelector((state) => state.session.account);
  if (!account) {
    return null;
  }
  const { name, email } = account.user;
  const role = t(`common.roles.${business.role}`);
  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={`${email}\n${role} · ${business.name}`}
        leading={<Avatar name={name} isTinted />}
      />
      {account.businesses.length > 1 && (
        <ListRow
          icon={SwitchIcon}
          title={t('settings.switchBusiness')}
          hasChevron
          onPress={() => navigation.navigate('SwitchBusiness')}
        />
      )}
    </ListGroup>
  );
}
