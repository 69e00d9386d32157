import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';

import {useQueuedWrites} from '../../../features/offline-queue';
import {useHasDrafts} from '../../../features/quiz-draft';
import {useSessionManager} from '../../../features/session';
import {useUser} from '../../../features/user-settings';
import {BottomSheet, Button, SettingsRow} from '../../../shared/ui';

export const SignOutRow: FC = () => {
  const {t} = useTranslation();
  const {signOut} = useSessionManager();
  const user = useUser();
  const hasDrafts = useHasDrafts();
  const unsentWrites = useQueuedWrites(write => !write.isRejected);
  const [isConfirming, setIsConfirming] = useState(false);

  const hasUnsentData = hasDrafts || unsentWrites.length > 0;
  const handleCancel = (): void => setIsConfirming(false);

  return (
    <>
      <SettingsRow
        icon="logout"
        label={t('settings.signOut.label')}
        description={user?.email}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet
          title={t('settings.signOut.title')}
          message={t(
            hasUnsentData
              ? 'settings.signOut.unsentMessage'
              : 'settings.signOut.message',
          )}
          onClose={handleCancel}>
          <Button
            label={t('settings.signOut.confirm')}
            appearance={hasUnsentData ? 'destructive' : 'filled'}
            onPress={() => void signOut()}
          />
          <Button
            label={t('settings.signOut.stay')}
            appearance="link"
            onPress={handleCancel}
          />
        </BottomSheet>
      )}
    </>
  );
};
