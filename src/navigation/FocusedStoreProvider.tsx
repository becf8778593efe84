import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { Provider, useStore } from 'react-redux';

/**
 * Notifies a screen of store changes only while it is focused, and once when it regains focus.
 * Navigators keep hidden screens mounted, and they would otherwise re-render on every check-in.
 */
export function FocusedStoreProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const navigation = useNavigation();
  const focusedStore = useMemo(() => {
    function subscribe(listener: () => void) {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    }
    return { ...store, subscribe };
  }, [navigation, store]);
  return <Provider store={focusedStore}>{children}</Provider>;
}
