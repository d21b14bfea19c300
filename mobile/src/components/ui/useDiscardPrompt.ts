import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from './Confirm';

/** Asks before leaving a screen whose typed text would be lost. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const sure = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (sure) navigation.dispatch(data.action);
  });
}
