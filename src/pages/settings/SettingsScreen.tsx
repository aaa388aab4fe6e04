import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useBusiness } from '../../hooks/useBusiness';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppSelector } from '../../redux/hooks';
import { SignOutIcon, SwitchIcon } from '../../theme/icons';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const account = useAppSelector((state) => state.session.account);
  const { signOut, isSigningOut } = useSignOut();
  const userName = account?.user.name ?? '';
  return (
    <Screen isNarrow title={t('navigation.Settings')}>
      <ScrollPage>
        <ListGroup>
          <ListRow
            title={userName}
            subtitle={`${t(`common.roles.${business.role}`)} · ${business.name}`}
            leading={<Avatar name={userName} isTinted />}
          />
          <ListRow
            icon={SwitchIcon}
            title={t('settings.switchBusiness')}
            hasChevron
            onPress={() => navigation.navigate('SwitchBusiness')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={SignOutIcon}
            color="error"
            title={t('common.signOut')}
            isDisabled={isSigningOut}
            onPress={signOut}
          />
        </ListGroup>
      </ScrollPage>
    </Screen>
  );
}
