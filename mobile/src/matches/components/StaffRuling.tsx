import type { Match } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { useMatchActions } from '../hooks';

export function StaffRuling({ match }: { match: Match }): ReactElement {
  const action = useMatchActions(match);
  if (!match.may_rule)
    return <Notice message="You played in this match, so another staff member decides it." />;
  return (
    <View className="flex-row gap-3">
      <Button label="Void" variant="outline" size="small" className="flex-1" {...action('void')} />
      {match.status !== 'confirmed' && (
        <Button label="Confirm" size="small" className="flex-1" {...action('uphold')} />
      )}
    </View>
  );
}
