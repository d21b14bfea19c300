import { type Upkeep, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar } from '@/complex';
import { Notice, Section } from '@/components/ui';
import { TroubleNotice } from './TroubleNotice';

export function BackupState({ backups }: { backups: Upkeep['backups'] }): ReactElement {
  const { is_on, trouble, last_at } = backups;
  const calendar = useCalendar();
  const last = last_at
    ? `The last backup is from ${formatInstant(calendar, last_at)}.`
    : 'There is no backup yet.';
  return (
    <Section title="Backups">
      {trouble ? (
        <TroubleNotice title="Backups are failing" trouble={trouble} effect={last} />
      ) : (
        <Notice
          tone={is_on && last_at ? 'success' : 'info'}
          title={is_on ? 'Made every day, while you are closed' : 'Daily backups are off'}
          message={last}
        />
      )}
    </Section>
  );
}
