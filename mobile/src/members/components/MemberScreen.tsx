import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { QueryState, Screen } from '@/components/ui';
import { useMember, useMemberLedger } from '../hooks';
import { AccountActions } from './AccountActions';
import { CreditCard } from './CreditCard';
import { CreditHistory } from './CreditHistory';
import { MemberRow } from './MemberRow';
import { SignInCodeCard } from './SignInCodeCard';

export function MemberScreen({ id }: { id: string }): ReactElement {
  const query = useMember(id);
  const ledger = useMemberLedger(id);
  return (
    <Screen title="Member" backTo="/admin/members" onRefresh={() => invalidate('members')}>
      <QueryState query={query}>
        {(member) => (
          <>
            <MemberRow member={member} />
            <CreditCard member={member} />
            <SignInCodeCard member={member} />
            <AccountActions member={member} />
            <CreditHistory ledger={ledger} emptyMessage="Add some when they pay you." />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
