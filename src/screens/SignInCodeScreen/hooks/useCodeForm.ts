import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  describeSignInError,
  useRequestCode,
  useVerifyCode,
} from '../../../features/session';
import {isPermanentError} from '../../../shared/api';
import {useShowSnackbar} from '../../../shared/ui';

interface CodeForm {
  code: string;
  errorMessage?: string;
  submitLabel: string;
  isSubmitting: boolean;
  isResending: boolean;
  handleChange: (text: string) => void;
  handleSubmit: () => void;
  handleResend: () => void;
}

const CODE_LENGTH = 6;

export function useCodeForm(email: string): CodeForm {
  const {t} = useTranslation();
  const showSnackbar = useShowSnackbar();
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const showError = (error: Error): void =>
    setErrorMessage(describeSignInError(error));

  function verifyCode(completeCode: string): void {
    if (!verification.isPending) {
      setErrorMessage(undefined);
      verification.mutate(completeCode, {onError: showError});
    }
  }

  return {
    code,
    errorMessage,
    submitLabel: t(
      verification.isError && !isPermanentError(verification.error)
        ? 'common.retry'
        : 'signIn.code.submit',
    ),
    isSubmitting: verification.isPending,
    isResending: codeRequest.isPending,
    handleChange(text) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      if (digits !== code) {
        setCode(digits);
        setErrorMessage(undefined);
        if (digits.length === CODE_LENGTH) {
          verifyCode(digits);
        }
      }
    },
    handleSubmit() {
      if (code.length === CODE_LENGTH) {
        verifyCode(code);
      } else {
        setErrorMessage(t('signIn.errors.codeIncomplete'));
      }
    },
    handleResend() {
      setCode('');
      setErrorMessage(undefined);
      codeRequest.mutate(email, {
        onSuccess: () => showSnackbar(t('signIn.code.resent')),
        onError: showError,
      });
    },
  };
}
