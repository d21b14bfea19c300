import { type RankingPage, SPORT_NAMES } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Section, ShortList } from '@/components/ui';
import { PlayerRow } from '@/players';
import { openProfile } from '../open-profile';

const SHOWN_AT_FIRST = 10;

/** Goes under the ranking of friends, so that none of them is missing from it. */
export function FriendsFooter({ page }: { page: RankingPage }): ReactElement {
  return (
    <>
      {page.unranked.length > 0 && (
        <Section title={`Not ranked in ${SPORT_NAMES[page.sport]}`}>
          <ShortList items={page.unranked} first={SHOWN_AT_FIRST}>
            {(friend) => (
              <PlayerRow key={friend.id} player={friend} onPress={() => openProfile(friend.id, page)} />
            )}
          </ShortList>
        </Section>
      )}
      <Button
        label="Manage friends"
        variant="secondary"
        size="small"
        icon="people-outline"
        onPress={() => router.push('/friends')}
      />
    </>
  );
}
