import { type Route, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DiscardDraftDialog } from './DiscardDraftDialog';
import { MessageForm } from './MessageForm';
import { RecipientSheet } from './RecipientSheet';
import { SentMessages } from './SentMessages';
import { useMessageForm } from './useMessageForm';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { Column } from '../../components/layout/Stack';
import { spacing } from '../../theme/metrics';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 1000;

export type MessagesParams = { staffId: string } | undefined;

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<Route<'Messages', MessagesParams>>();
  const form = useMessageForm(params);
  const isWide = useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH;
  return (
    <Screen title={t('messages.title')} subtitle={t('messages.subtitle')}>
      {isWide ? (
        <View style={styles.columns}>
          <Column isFlexible style={styles.formColumn}>
            <ScrollPage>
              <MessageForm form={form} />
            </ScrollPage>
          </Column>
          <Column isFlexible>
            <SentMessages />
          </Column>
        </View>
      ) : (
        <SentMessages header={<MessageForm form={form} />} />
      )}
      {form.recipientSheet.isOpen && <RecipientSheet form={form} />}
      <DiscardDraftDialog hasDraft={form.textLength > 0} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  // Both columns have a page gutter. The overlap leaves one gutter between them.
  formColumn: { marginRight: -spacing.screen },
});
