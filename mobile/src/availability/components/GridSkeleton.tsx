import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

const ROWS = [0, 1, 2, 3, 4, 5, 6];

export function GridSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-1.5 px-5 pt-10">
      {ROWS.map((row) => (
        <Skeleton key={row} className="h-12" />
      ))}
    </View>
  );
}
