import { SPORT_NAMES, type Sport, formatShortLength } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useComplex, useMoney } from '@/complex';
import { CourtSheet } from './CourtSheet';
import { ResourcesScreen } from './ResourcesScreen';
import { ShorterSlotsNotice } from './ShorterSlotsNotice';

export function CourtsAdminScreen(): ReactElement {
  const { courts } = useComplex();
  const money = useMoney();
  // Courts are entered a sport at a time.
  const [lastSport, setLastSport] = useState<Sport>(courts[0]?.sport ?? 'padel');
  return (
    <ResourcesScreen
      title="Courts"
      noun="court"
      icon="tennisball-outline"
      resources={courts}
      describe={(court) =>
        [
          SPORT_NAMES[court.sport],
          `${money(court.price_per_hour_cents)} an hour`,
          court.lengths_minutes?.map(formatShortLength).join(', '),
          court.avoid_gaps && 'no gaps',
          court.covered && 'covered',
        ]
          .filter(Boolean)
          .join(' · ')
      }
      renderSheet={(props) => <CourtSheet {...props} firstSport={lastSport} onSaved={setLastSport} />}
    >
      <ShorterSlotsNotice />
    </ResourcesScreen>
  );
}
