import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LegalLinks} from '../../../features/external-links';
import type {Restoration} from '../../../features/purchase';
import {Button} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';

interface PaywallLinksProps {
  restoration: Restoration;
  isRestoreDisabled: boolean;
}

export const PaywallLinks: FC<PaywallLinksProps> = ({
  restoration,
  isRestoreDisabled,
}) => {
  const {t} = useTranslation();
  const styles = usePaywallStyles();

  return (
    <View style={styles.links}>
      <LegalLinks>
        <Button
          label={t('paywall.restore.label')}
          appearance="link"
          isLoading={restoration.isRestoring}
          isDisabled={isRestoreDisabled}
          onPress={restoration.startRestore}
        />
      </LegalLinks>
    </View>
  );
};
