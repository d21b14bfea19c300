import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { QueryState, Screen } from '@/components/ui';
import { MemberMoney } from '@/money';
import { useMember } from '../hooks';
import { AccountActions } from './AccountActions';
import { MemberRow } from './MemberRow';
import { SignInCodeCard } from './SignInCodeCard';

export function MemberScreen({ id }: { id: string }): ReactElement {
  const query = useMember(id);
  return (
    <Screen title="Member" backTo="/admin/members" onRefresh={() => invalidate('members')}>
      <QueryState query={query}>
        {(member) => (
          <>
            <MemberRow member={member} />
            <MemberMoney member={member} />
            <SignInCodeCard member={member} />
            <AccountActions member={member} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
