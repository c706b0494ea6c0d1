import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

export function useKeys(actions: Record<string, () => void>): void {
  const navigation = useNavigation();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isForBrowser = event.altKey || event.ctrlKey || event.metaKey || event.repeat;
    if (isForBrowser || !navigation.isFocused() || document.querySelector('[aria-modal]')) return;
    actions[event.key]?.();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
