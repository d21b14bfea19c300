import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { restoreAddress, useUnloadPrompt } from './browser-leaving';
import { confirm } from './Confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
    writes: false,
  });
}

/** Asks before leaving a screen whose typed text would be lost. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  useUnloadPrompt(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
    else restoreAddress(data.action);
  });
}
