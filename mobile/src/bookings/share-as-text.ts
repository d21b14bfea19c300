import { Share } from 'react-native';

export async function shareAsText(message: string): Promise<void> {
  await Share.share({ message });
}
