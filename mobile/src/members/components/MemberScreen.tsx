import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { QueryState, Screen } from '@/components/ui';
import { MemberMoney } from '@/money';
import { useMember } from '../hooks';
import { AccountActions } from './AccountActions';
import { MemberBookings } from './MemberBookings';
import { MemberCard } from './MemberCard';
import { SignInCodeCard } from './SignInCodeCard';

export function MemberScreen({ id }: { id: string }): ReactElement {
  const query = useMember(id);
  return (
    <Screen title="Member" backTo="/admin/members" onRefresh={() => invalidate('members', 'desk', 'money')}>
      <QueryState query={query}>
        {(member) => (
          <>
            <MemberCard member={member} />
            <MemberMoney member={member}>
              <MemberBookings id={id} />
              {/* A code that is on show ends with the address that it was for. */}
              <SignInCodeCard key={member.email} member={member} />
              <AccountActions member={member} />
            </MemberMoney>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
