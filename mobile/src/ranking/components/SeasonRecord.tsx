import { type PlayerProfile, SPORT_NAMES, type Sport } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, ChipRow, Section, Text } from '@/components/ui';
import { PointsChart } from './PointsChart';

type Standings = PlayerProfile['standings'];
type Props = {
  when: string;
  standings: Standings;
  shown: Standings[number];
  onPickSport: (sport: Sport) => void;
};

export function SeasonRecord({ when, standings, shown, onPickSport }: Props): ReactElement {
  const figures = {
    Position: `#${shown.position}`,
    Points: shown.points,
    Won: shown.wins,
    Lost: shown.losses,
  };
  return (
    <>
      <Section title={`${SPORT_NAMES[shown.sport]} ${when}`}>
        {standings.length > 1 && (
          <ChipRow wrap>
            {standings.map(({ sport }) => (
              <Chip
                key={sport}
                label={SPORT_NAMES[sport]}
                selected={sport === shown.sport}
                onPress={() => onPickSport(sport)}
              />
            ))}
          </ChipRow>
        )}
        <Card>
          <View className="flex-row flex-wrap justify-around gap-3">
            {Object.entries(figures).map(([label, figure]) => (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label}: ${figure}`}
                className="items-center"
              >
                <Text variant="title" tone="gold" tabular>
                  {figure}
                </Text>
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        </Card>
      </Section>
      <Section title="Points history">
        <PointsChart history={shown.history} />
      </Section>
    </>
  );
}
