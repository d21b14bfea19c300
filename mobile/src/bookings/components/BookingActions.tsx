import { type Booking, isAllowed } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { Button, Chip, ChipRow } from '@/components/ui';
import { useMe } from '@/session';
import { useBookingActions } from '../useBookingActions';
import { ExtendChip } from './ExtendChip';

export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const { result, share, again, move, kiosk, quit } = useBookingActions(booking);
  const mayExtend = isAllowed('lengthen', booking, useMe(), useNow()) && booking.sport !== null;
  return (
    <View className="gap-2">
      <ChipRow wrap>
        {[result, share, again].map(
          (action) =>
            action && (
              <Button key={action.label} {...action} variant="secondary" size="small" className="grow" />
            ),
        )}
      </ChipRow>
      <ChipRow wrap>
        {move && <Chip {...move} />}
        {mayExtend && <ExtendChip booking={booking} />}
        {kiosk && <Chip {...kiosk} />}
        {quit && <Chip {...quit} />}
      </ChipRow>
    </View>
  );
}
