import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {describeSignInError, useRequestCode} from '../../../features/session';
import {isPermanentError} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';

interface EmailForm {
  email: string;
  errorMessage?: string;
  submitLabel: string;
  isSubmitting: boolean;
  handleChange: (email: string) => void;
  handleSubmit: () => void;
}

/** The server owns the address rule; the form only refuses an empty field. */
export function useEmailForm(): EmailForm {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const codeRequest = useRequestCode();
  const [email, setEmail] = useState('');
  const [validationMessage, setValidationMessage] = useState<string>();
  const {error} = codeRequest;

  return {
    email,
    errorMessage: error ? describeSignInError(error) : validationMessage,
    submitLabel: t(
      error && !isPermanentError(error) ? 'common.retry' : 'signIn.sendCode',
    ),
    isSubmitting: codeRequest.isPending,
    handleChange(nextEmail) {
      setEmail(nextEmail);
      setValidationMessage(undefined);
      codeRequest.reset();
    },
    handleSubmit() {
      const trimmedEmail = email.trim();
      if (trimmedEmail === '') {
        setValidationMessage(t('signIn.errors.emailMissing'));
      } else if (!codeRequest.isPending) {
        codeRequest.mutate(trimmedEmail, {
          onSuccess: () =>
            navigation.navigate('SignInCode', {email: trimmedEmail}),
        });
      }
    },
  };
}
