import type { Member, MemberChanges } from '@sports-complex/contract';

export type AccountAction = {
  label: string;
  question: string;
  message: string;
  destructive?: boolean;
  changes: MemberChanges;
};

export const SUSPENSION_EFFECT =
  "They are taken out of their upcoming games, challenges and events, with refunds, and the others in those are told. They can't book, join or post until you lift it.";

export function canBeSuspended({ role, suspended }: Member): boolean {
  return role === 'player' && !suspended;
}

/** What staff can do to this account now. An account is never both staff and suspended. */
export function accountActionsFor(member: Member): AccountAction[] {
  const { name, role, suspended, photo_url } = member;
  const activePlayer = canBeSuspended(member);
  const actions: (AccountAction | false)[] = [
    activePlayer && {
      label: 'Make staff',
      question: `Make ${name} staff?`,
      message: 'Staff can change everything in Admin, including credit and who else is staff.',
      changes: { role: 'staff' },
    },
    role === 'staff' && {
      label: 'Remove from staff',
      question: `Remove ${name} from staff?`,
      message: 'The account loses Admin at once, and stays as a player.',
      destructive: true,
      changes: { role: 'player' },
    },
    activePlayer && {
      label: 'Suspend',
      question: `Suspend ${name}?`,
      message: SUSPENSION_EFFECT,
      destructive: true,
      changes: { suspended: true },
    },
    suspended && {
      label: 'Lift suspension',
      question: `Let ${name} book again?`,
      message: 'Bookings and places that the suspension cancelled stay cancelled.',
      changes: { suspended: false },
    },
    photo_url !== null && {
      label: 'Remove photo',
      question: `Remove the photo of ${name}?`,
      message: 'They are told, and can add another.',
      destructive: true,
      changes: { photo_url: null },
    },
  ];
  return actions.filter((action) => action !== false);
}
