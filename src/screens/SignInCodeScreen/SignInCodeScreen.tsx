import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import type {RouteProps} from '../../shared/routes';
import {
  Button,
  IllustratedHeading,
  Screen,
  ScreenHeader,
  TextField,
} from '../../shared/ui';
import {useCodeForm} from './hooks/useCodeForm';
import {styles} from './styles';

/** On Android `one-time-code` means a code sent by SMS. */
const CODE_AUTOCOMPLETE =
  Platform.OS === 'android' ? 'email-otp' : 'one-time-code';

export const SignInCodeScreen: FC<RouteProps<'SignInCode'>> = ({route}) => {
  const {t} = useTranslation();
  const {email} = route.params;
  const form = useCodeForm(email);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={form.submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      }>
      <IllustratedHeading
        illustration="mail"
        title={t('signIn.code.title')}
        message={t('signIn.code.message', {email})}
      />
      <TextField
        label={t('signIn.code.label')}
        value={form.code}
        errorMessage={form.errorMessage}
        autoFocus
        inputMode="numeric"
        autoComplete={CODE_AUTOCOMPLETE}
        onChangeText={form.handleChange}
        onSubmitEditing={form.handleSubmit}
        style={styles.codeInput}
      />
      <Button
        label={t('signIn.code.resend')}
        appearance="link"
        isLoading={form.isResending}
        onPress={form.handleResend}
      />
    </Screen>
  );
};
