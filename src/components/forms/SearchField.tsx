import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseIcon, SearchIcon } from '../../theme/icons';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      isOnPage
      icon={SearchIcon}
      placeholder={props.label}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={CloseIcon}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
