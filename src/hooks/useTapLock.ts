import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** After `lockTaps`, a view with `lockStyle` ignores the second tap of a double tap. */
export function useTapLock(isInitiallyLocked = false) {
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);
  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  const lockTaps = useCallback(() => setIsLocked(true), []);
  return { isLocked, lockTaps, lockStyle: isLocked && styles.locked };
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
