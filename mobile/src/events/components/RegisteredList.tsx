import type { EventDetail } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Card, Section, Text } from '@/components/ui';

const AT_A_TIME = 24;

export function RegisteredList({ people }: { people: EventDetail['registered'] }): ReactElement {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Section title={`Registered · ${people.length}`}>
      <Card>
        {people.length === 0 ? (
          <Text tone="muted">Nobody is confirmed yet.</Text>
        ) : (
          <View role="list" aria-label="Registered players" className="gap-3">
            {people.slice(0, shown).map(({ name, photo_url }, index) => (
              <View key={index} role="listitem" className="flex-row items-center gap-3">
                <Avatar name={name} url={photo_url} size={36} />
                <Text weight="semibold" className="flex-1">
                  {name}
                </Text>
              </View>
            ))}
          </View>
        )}
        {people.length > shown && (
          <Button
            label="Show more"
            variant="ghost"
            size="small"
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        )}
      </Card>
    </Section>
  );
}
