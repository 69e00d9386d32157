import {useEffect, useState, type ReactElement} from 'react';
import {Button, DevSettings, Modal, ScrollView, StyleSheet} from 'react-native';

import type {FakeBilling} from './createFakeBilling';
import {FakeBillingControls} from './FakeBillingControls';

interface FakeBillingDevMenuProps {
  billing: FakeBilling;
}

/** Adds "Fake store" to React Native's dev menu. Phone only: react-native-web has no `DevSettings`. */
export const FakeBillingDevMenu = ({
  billing,
}: FakeBillingDevMenuProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = (): void => setIsOpen(false);

  useEffect(() => {
    DevSettings.addMenuItem('Fake store', () => setIsOpen(true));
  }, []);

  return (
    <Modal visible={isOpen} animationType="slide" onRequestClose={handleClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <FakeBillingControls billing={billing} />
        <Button title="Close" onPress={handleClose} />
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  content: {paddingVertical: 64},
});
