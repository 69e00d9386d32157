import {useEffect, useState, type ReactElement} from 'react';
import {Button, StyleSheet, Text, View} from 'react-native';

import type {FakeBilling} from './createFakeBilling';
import {FAKE_OUTCOMES, type FakeOutcome} from './fakeStoreAccount';

interface FakeBillingControlsProps {
  billing: FakeBilling;
}

const OUTCOME_LABELS: Record<FakeOutcome, string> = {
  success: 'Success',
  pending: 'Pending',
  cancelled: 'Cancelled',
  failed: 'Failed',
  refunded: 'Refunded',
  storeUnavailable: 'Store unavailable',
  emptyCatalogue: 'Empty catalogue',
};

/** A panel that needs no provider, so that a dev entry can render it outside `App`. */
export const FakeBillingControls = ({
  billing,
}: FakeBillingControlsProps): ReactElement => {
  const [selectedOutcome, setSelectedOutcome] = useState<FakeOutcome>();

  useEffect(() => {
    void billing.getOutcome().then(setSelectedOutcome);
  }, [billing]);

  const handleSelect = (outcome: FakeOutcome): void => {
    setSelectedOutcome(outcome);
    void billing.setOutcome(outcome);
  };

  return (
    <View style={styles.panel}>
      <Text style={styles.heading}>Fake store: next purchases</Text>
      {FAKE_OUTCOMES.map(outcome => (
        <Button
          key={outcome}
          title={`${outcome === selectedOutcome ? '✓ ' : ''}${OUTCOME_LABELS[outcome]}`}
          color={outcome === selectedOutcome ? 'darkslateblue' : 'slategray'}
          onPress={() => handleSelect(outcome)}
        />
      ))}
      <Text style={styles.heading}>Existing purchases</Text>
      <Button
        title="Approve pending"
        onPress={() => void billing.approvePendingPurchases()}
      />
      <Button
        title="Decline pending"
        onPress={() => void billing.declinePendingPurchases()}
      />
      <Button
        title="Refund owned"
        onPress={() => void billing.refundOwnedPurchases()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 8, padding: 16, backgroundColor: 'white'},
  heading: {color: 'black', fontWeight: '600'},
});
