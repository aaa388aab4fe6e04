import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LevelPicker } from './LevelPicker';
import { RecipientField } from './RecipientField';
import { MAX_TEXT_LENGTH, type MessageFormState } from './useMessageForm';
import type { MessageTargetType } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Stack';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SendIcon } from '../../theme/icons';
import { sizes } from '../../theme/metrics';

const TARGET_TYPES: MessageTargetType[] = ['all', 'branch', 'user'];

export function MessageForm({ form }: { form: MessageFormState }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { draft, updateDraft } = form;
  const counter = { length: form.textLength, max: MAX_TEXT_LENGTH };

  function selectTargetType(targetType: MessageTargetType): void {
    if (targetType !== draft.targetType) {
      updateDraft({ targetType, targetId: null });
    }
  }

  return (
    <Card>
      <LevelPicker value={draft.level} onChange={(level) => updateDraft({ level })} />
      <SegmentedControl
        label={t('messages.target')}
        options={TARGET_TYPES.map((value) => ({ value, label: t(`messages.targets.${value}`) }))}
        value={draft.targetType}
        onChange={selectTargetType}
      />
      <RecipientField form={form} />
      <Column gap="xs">
        <TextField
          multiline
          isLabelHidden
          label={t('messages.text')}
          placeholder={t('messages.textPlaceholder')}
          value={draft.text}
          error={form.textError}
          onChangeText={(text) => updateDraft({ text })}
          style={styles.text}
        />
        <AppText
          aria-label={t('messages.counterLabel', counter)}
          variant="caption"
          color={form.isTextTooLong ? 'error' : 'textSecondary'}
          align="right"
          isTabular
        >
          {t('messages.counter', counter)}
        </AppText>
      </Column>
      <SubmitButton
        icon={SendIcon}
        label={t('messages.send')}
        isDisabled={isOffline || form.isTextTooLong}
        mutation={form.mutation}
        errorDetail={t('messages.sendFailed')}
        onPress={form.submitMessage}
      />
      {isOffline && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('messages.sendOffline')}
        </AppText>
      )}
    </Card>
  );
}

// A longer text scrolls inside the field, which keeps Send in view.
const styles = StyleSheet.create({ text: { maxHeight: sizes.input * 3 } });
