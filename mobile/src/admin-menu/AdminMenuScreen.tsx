import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { type IconName, ListRow, Screen, Section } from '@/components/ui';

type Entry = { href: Href; icon: IconName; title: string; subtitle: string };

const MENU: Record<string, Entry[]> = {
  'Every day': [
    {
      href: '/admin/desk',
      icon: 'desktop-outline',
      title: 'Front desk',
      subtitle: 'Who is playing, walk-ins and payments',
    },
    {
      href: '/admin/members',
      icon: 'people-outline',
      title: 'Members',
      subtitle: 'Credit, sign-in codes and roles',
    },
    {
      href: '/admin/blocks',
      icon: 'construct-outline',
      title: 'Closures',
      subtitle: 'Block courts for rain, repairs or classes',
    },
    {
      href: '/admin/events',
      icon: 'calendar-outline',
      title: 'Events',
      subtitle: 'Clinics, tournaments and registrants',
    },
  ],
  Queues: [
    {
      href: '/admin/disputes',
      icon: 'flag-outline',
      title: 'Disputes',
      subtitle: 'Confirm or void a result',
    },
    {
      href: '/admin/deletions',
      icon: 'trash-outline',
      title: 'Deletion requests',
      subtitle: 'Members who asked to be forgotten',
    },
  ],
  'The complex': [
    {
      href: '/admin/courts',
      icon: 'tennisball-outline',
      title: 'Courts',
      subtitle: 'Names, sports and prices',
    },
    { href: '/admin/kiosks', icon: 'flame-outline', title: 'Kiosks', subtitle: 'Capacity and prices' },
    {
      href: '/admin/hours',
      icon: 'time-outline',
      title: 'Opening hours',
      subtitle: 'Each weekday and its slot length',
    },
    {
      href: '/admin/seasons',
      icon: 'trophy-outline',
      title: 'Seasons',
      subtitle: 'Start the ranking afresh',
    },
    {
      href: '/admin/facts',
      icon: 'sparkles-outline',
      title: 'Assistant',
      subtitle: 'What it knows about the complex',
    },
    {
      href: '/admin/complex',
      icon: 'business-outline',
      title: 'Details',
      subtitle: 'Name, time zone and currency',
    },
  ],
};

export function AdminMenuScreen(): ReactNode {
  return (
    <Screen tab title="Admin">
      {Object.entries(MENU).map(([title, entries]) => (
        <Section key={title} title={title}>
          {entries.map(({ href, ...row }) => (
            <ListRow key={row.title} {...row} onPress={() => router.push(href)} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
