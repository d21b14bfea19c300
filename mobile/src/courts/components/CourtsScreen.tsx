import { sport as sportSchema } from '@sports-complex/contract';
import { type ReactElement, useEffect } from 'react';
import { remember, usePreferences } from '@/lib/preferences';
import { CourtFinder } from './CourtFinder';

export function CourtsScreen({ date, sport: linkedSport }: { date?: string; sport?: string }): ReactElement {
  const chosen = usePreferences();
  useEffect(() => {
    const sport = sportSchema.safeParse(linkedSport).data;
    if (sport) remember({ sport });
  }, [linkedSport]);
  return <CourtFinder linkedDate={date} chosen={chosen} onChoose={remember} />;
}
