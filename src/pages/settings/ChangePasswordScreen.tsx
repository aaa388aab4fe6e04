import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export function ChangePasswordScreen(): ReactElement {
  return <Screen title="ChangePassword" />;
}
