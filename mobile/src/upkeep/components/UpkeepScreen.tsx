import type { ReactElement } from 'react';
import { QueryState, Screen } from '@/components/ui';
import { useUpkeep } from '../hooks';
import { BackupState } from './BackupState';
import { MailState } from './MailState';
import { UnsentMailList } from './UnsentMailList';

export function UpkeepScreen(): ReactElement {
  const upkeep = useUpkeep();
  return (
    <Screen title="Mail and backups" backTo="/admin" onRefresh={upkeep.refetch}>
      <QueryState query={upkeep}>
        {({ mail, backups }) => (
          <>
            <BackupState backups={backups} />
            <MailState mail={mail} />
            {mail.unsent_count > 0 && <UnsentMailList mail={mail} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
