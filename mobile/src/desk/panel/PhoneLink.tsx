import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Chip, toast } from '@/components/ui';

export function PhoneLink({ phone }: { phone: string }): ReactElement {
  return (
    <Chip
      label={phone}
      accessibilityLabel={`Call ${phone}`}
      icon="call-outline"
      onPress={() => Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(toast.error)}
    />
  );
}
