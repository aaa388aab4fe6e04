import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EyeIcon, EyeOffIcon, LockIcon } from '../../theme/icons';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon={LockIcon}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      autoComplete="current-password"
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
