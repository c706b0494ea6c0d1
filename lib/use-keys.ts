/** Keyboard shortcuts, by `KeyboardEvent.key`. Only the web has them. */
export const useKeys: (actions: Record<string, () => void>) => void = () => undefined;
