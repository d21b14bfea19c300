import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/components/ui';

/** Browsers withhold sharing over plain HTTP, and reject when the member closes the share sheet. */
export async function shareText(text: string): Promise<void> {
  if (typeof navigator.share === 'function') return navigator.share({ text }).catch(() => {});
  await setStringAsync(text);
  toast.success('Copied, ready to paste');
}
