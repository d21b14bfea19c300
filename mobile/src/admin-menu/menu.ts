import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';

type Entry = { href: Extract<Href, string>; icon: IconName; title: string; subtitle: string };

export const MENU: Record<string, Entry[]> = {
  'Every day': [
    {
      href: '/admin/desk',
      icon: 'desktop-outline',
      title: 'Desk',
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
      icon: 'ban-outline',
      title: 'Blocks',
      subtitle: 'Close courts for rain, repairs or classes',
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
      title: 'Complex details',
      subtitle: 'Name, time zone and currency',
    },
  ],
};
