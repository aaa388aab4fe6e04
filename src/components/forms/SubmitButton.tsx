import { type ReactElement, useEffect } from 'react';

import { getErrorMessage } from '../../api/errors';
import { playErrorHaptic } from '../../services/feedback';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps extends ButtonProps {
  mutation: { isLoading: boolean; error?: unknown };
  messagesByCode?: Record<string, string>;
}

/** The button of a form, below the error of its last request. */
export function SubmitButton({
  mutation: { isLoading, error },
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
      {error !== undefined && <Notice message={getErrorMessage(error, messagesByCode)} />}
      <Button {...buttonProps} isLoading={isLoading} />
    </>
  );
}
