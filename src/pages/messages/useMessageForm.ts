import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { MessagesParams } from './MessagesScreen';
import { type MessageRequest, useSendMessageMutation } from '../../api/generated';
import type { MutationState } from '../../components/forms/SubmitButton';
import { type Disclosure, useDisclosure } from '../../hooks/useDisclosure';
import { playErrorHaptic, showSuccessToast } from '../../services/feedback';

export const MAX_TEXT_LENGTH = 500;

type MessageDraft = Required<Omit<MessageRequest, 'idempotencyKey'>>;

const EMPTY_DRAFT: MessageDraft = { level: 'info', targetType: 'all', targetId: null, text: '' };

export interface MessageFormState {
  draft: MessageDraft;
  updateDraft: (fields: Partial<MessageDraft>) => void;
  recipientSheet: Disclosure;
  textLength: number;
  isTextTooLong: boolean;
  textError: string | undefined;
  targetError: string | undefined;
  mutation: MutationState;
  submitMessage: () => Promise<void>;
}

/** Returns a function that sends a draft. Retrying the same draft reuses its idempotency key. */
function useIdempotentSend(): {
  sendDraft: (draft: MessageDraft) => Promise<boolean>;
  mutation: MutationState;
} {
  const [sendMessage, mutation] = useSendMessageMutation();
  const unconfirmedRef = useRef<{ draft: MessageDraft; idempotencyKey: string } | null>(null);

  async function sendDraft(draft: MessageDraft): Promise<boolean> {
    if (!unconfirmedRef.current || !isEqual(unconfirmedRef.current.draft, draft)) {
      unconfirmedRef.current = { draft, idempotencyKey: randomUUID() };
    }
    const { idempotencyKey } = unconfirmedRef.current;
    const result = await sendMessage({ messageRequest: { ...draft, idempotencyKey } });
    if (result.error) {
      return false;
    }
    unconfirmedRef.current = null;
    return true;
  }

  return { sendDraft, mutation };
}

export function useMessageForm(params: MessagesParams): MessageFormState {
  const { t } = useTranslation();
  const { sendDraft, mutation } = useIdempotentSend();
  const recipientSheet = useDisclosure();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [appliedParams, setAppliedParams] = useState<MessagesParams>();

  function updateDraft(fields: Partial<MessageDraft>): void {
    setDraft((current) => ({ ...current, ...fields }));
  }

  // On a tablet the screen stays mounted, so it can receive a new recipient at any time.
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    updateDraft({ targetType: 'user', targetId: params.staffId });
  }

  const text = draft.text.trim();
  // The server counts the code points of the trimmed text.
  const textLength = Array.from(text).length;
  const isTextTooLong = textLength > MAX_TEXT_LENGTH;
  const emptyTextError = textLength === 0 ? t('messages.textRequired') : undefined;
  const targetError =
    draft.targetType !== 'all' && !draft.targetId
      ? t(`messages.recipientRequired.${draft.targetType}`)
      : undefined;
  const submitErrors = wasSubmitted ? { emptyTextError, targetError } : {};

  async function submitMessage(): Promise<void> {
    setWasSubmitted(true);
    const isValid = !emptyTextError && !isTextTooLong && !targetError;
    if (!isValid) {
      playErrorHaptic();
      return;
    }
    if (!(await sendDraft({ ...draft, text }))) {
      return;
    }
    Keyboard.dismiss();
    showSuccessToast(t('messages.sentToast'));
    setWasSubmitted(false);
    // Text that was edited during the request is a new draft.
    setDraft((current) => (current.text.trim() === text ? { ...current, text: '' } : current));
  }

  return {
    mutation,
    draft,
    updateDraft,
    recipientSheet,
    textLength,
    isTextTooLong,
    textError: isTextTooLong
      ? t('messages.textTooLong', { max: MAX_TEXT_LENGTH })
      : submitErrors.emptyTextError,
    targetError: submitErrors.targetError,
    submitMessage,
  };
}
