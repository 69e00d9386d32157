import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  HeroScreen,
  Logo,
  Notice,
  SvgPicture,
  Text,
  TextField,
  useIsCompactWindow,
} from '../../shared/ui';
import {useEmailForm} from './hooks/useEmailForm';
import {useSignedOutNotice} from './hooks/useSignedOutNotice';
import {welcomeScene} from './lib/welcomeScene';
import {styles} from './styles';

export const WelcomeScreen: FC = () => {
  const {t} = useTranslation();
  const form = useEmailForm();
  const isCompact = useIsCompactWindow();
  const notice = useSignedOutNotice();

  return (
    <HeroScreen
      picture={<SvgPicture xml={welcomeScene} />}
      sheetHeight={430}
      hasTallFooter
      footer={
        <>
          <TextField
            label={t('signIn.emailLabel')}
            placeholder={t('signIn.emailPlaceholder')}
            value={form.email}
            errorMessage={form.errorMessage}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={form.handleChange}
            onSubmitEditing={form.handleSubmit}
          />
          <Button
            label={form.submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
          <Text
            variant="small"
            color="secondaryText"
            isCentered
            style={styles.disclaimer}>
            {t('common.notAdvice')}
          </Text>
        </>
      }>
      {notice !== undefined && (
        <Notice icon="information-outline" message={notice} />
      )}
      <View style={styles.brand}>
        <Logo width={44} />
        <Text variant="title">{t('common.appName')}</Text>
      </View>
      {(notice === undefined || !isCompact) && (
        <Text role="heading" variant="display">
          {t('signIn.purposeLine')}
        </Text>
      )}
      {notice === undefined && !isCompact && (
        <Text color="secondaryText">{t('signIn.introduction')}</Text>
      )}
    </HeroScreen>
  );
};
