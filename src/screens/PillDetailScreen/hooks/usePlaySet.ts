import type {PillId} from '../../../shared/api';
import {useRootNavigation} from '../../../shared/routes';
import type {SetSummary} from './useSetSummaries';

export function usePlaySet(pillId: PillId): (summary: SetSummary) => void {
  const navigation = useRootNavigation();

  return ({set, isLocked}) => {
    const params = {pillId, setIndex: set.index};
    if (isLocked) {
      navigation.navigate('Paywall', {
        offer: {kind: 'pill', pillId},
        destination: {name: 'Quiz', params},
      });
    } else {
      navigation.navigate('Quiz', params);
    }
  };
}
