import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';

export type StatusBarStyle = 'light' | 'dark';

/** Sets the option of the enclosing stack screen, because iOS ignores `StatusBar` inside a native stack. */
export function useStatusBarStyle(statusBarStyle: StatusBarStyle): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      const stackNavigation = navigation.getParent() ?? navigation;
      stackNavigation.setOptions({statusBarStyle});
    }
  }, [navigation, isFocused, statusBarStyle]);
}
