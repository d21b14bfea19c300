import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, LoadMore, QueryState, Screen } from '@/components/ui';
import { useDisputes } from '../hooks';
import { recorderOf } from '../sides';
import { Scoreboard } from './Scoreboard';
import { StaffRuling } from './StaffRuling';

export function DisputesScreen(): ReactElement {
  const disputes = useDisputes();
  return (
    <Screen title="Disputes" backTo="/admin" onRefresh={disputes.refetch}>
      <QueryState
        query={disputes}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'No disputes',
          message: "To void a confirmed match, open it from a player's profile.",
          action: { label: 'Find a player', onPress: () => router.push('/players') },
        }}
      >
        {(matches) => (
          <>
            {matches.map((match) => (
              <Card key={match.id}>
                <Scoreboard match={match} />
                <Button
                  label={`Recorded by ${recorderOf(match)}`}
                  icon={match.photo_url ? 'image-outline' : 'open-outline'}
                  variant="ghost"
                  size="small"
                  onPress={() => router.push(`/matches/${match.id}`)}
                />
                <StaffRuling match={match} />
              </Card>
            ))}
            <LoadMore query={disputes} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
