import { type ReactElement, useEffect } from 'react';

import { getErrorMessage } from '../../api/errors';
import { playErrorHaptic } from '../../services/feedback';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

export interface MutationState {
  isLoading: boolean;
  error?: unknown;
}

interface SubmitButtonProps extends ButtonProps {
  mutation: MutationState;
  /** Shown below the error message. */
  errorDetail?: string;
  messagesByCode?: Record<string, string>;
}

/** The button of a form, below the error of its last request. */
export function SubmitButton({
  mutation: { isLoading, error },
  errorDetail,
  messagesByCode,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  useEffect(() => {
    if (error !== undefined) {
      playErrorHaptic();
    }
  }, [error]);
  return (
    <>
      {error !== undefined && (
        <Notice message={getErrorMessage(error, messagesByCode)} detail={errorDetail} />
      )}
      <Button {...buttonProps} isLoading={isLoading} />
    </>
  );
}
