import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Pulse } from './Pulse';
import { useIsDark } from './Surface';

export function Skeleton({ className }: { className?: string }): ReactNode {
  return <View className={classes('rounded-2xl', useIsDark() ? 'bg-white/10' : 'bg-taken', className)} />;
}

export function SkeletonList({ rows = 3 }: { rows?: number }): ReactNode {
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label="Loading" className="gap-2.5">
        {Array.from({ length: rows }, (_, row) => (
          <Skeleton key={row} className="h-[76px]" />
        ))}
      </View>
    </Pulse>
  );
}
