import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {scheduleOnUI} from 'react-native-worklets';

import {DRAG_ACTIVATION_DISTANCE} from '../hooks/usePageTurns';
import type {TurnDirection} from '../lib/dragGeometry';

export interface EdgeInsets {
  top: number;
  bottom: number;
}

interface PageEdgeButtonProps {
  direction: TurnDirection;
  insets: EdgeInsets;
  isDisabled: boolean;
  /** A worklet. */
  onTurn: (direction: TurnDirection) => void;
}

/** The invisible strip at a page's edge that turns it on a tap, or for a screen reader. */
export const PageEdgeButton: FC<PageEdgeButtonProps> = ({
  direction,
  insets,
  isDisabled,
  onTurn,
}) => {
  const {t} = useTranslation();
  const edgeName = direction === 1 ? 'nextPage' : 'previousPage';
  const tapGesture = useTapGesture({
    maxDistance: DRAG_ACTIVATION_DISTANCE,
    onActivate: () => {
      'worklet';
      onTurn(direction);
    },
  });
  const handleActivation = (): void => scheduleOnUI(onTurn, direction);

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        aria-label={t(`book.reader.${edgeName}`)}
        aria-disabled={isDisabled}
        // VoiceOver sends the tap event, and TalkBack sends the action.
        onAccessibilityTap={handleActivation}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={handleActivation}
        style={[styles.edge, styles[edgeName], insets]}
      />
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  edge: {position: 'absolute', width: '20%'},
  previousPage: {left: 0},
  nextPage: {right: 0},
});
