import type { NavigationAction } from '@react-navigation/native';

// A phone has no page to reload and no address to restore.
export const useUnloadPrompt: (asks: boolean) => void = () => undefined;
export const restoreAddress: (refused: NavigationAction) => void = () => undefined;
