import type { IconName } from '@/components/ui';

export const SIDE_MENU_WIDTH = 200;

export type MenuPage = { href: string; icon: IconName; title: string; subtitle: string };

/** In the side menu a group opens on its first page, and then lists the rest. */
export type MenuGroup = { title: string; icon: IconName; pages: [MenuPage, ...MenuPage[]] };

function page(path: string, icon: IconName, title: string, subtitle: string): MenuPage {
  return { href: `/admin/${path}`, icon, title, subtitle };
}

function group(...pages: MenuGroup['pages']): MenuGroup {
  return { title: pages[0].title, icon: pages[0].icon, pages };
}

export const FIRST_DAY = page('first-day', 'checkbox-outline', 'The first day', 'The checklist for opening');

const DESK = group(
  page('desk', 'grid-outline', 'Desk', 'Who is playing, callers and payments'),
  page('standing', 'repeat', 'Standing bookings', 'Weekly games, to end or renew'),
  page('blocks', 'ban-outline', 'Blocks', 'Close courts for rain, repairs or classes'),
);
const MESSAGES = group(
  page('messages', 'chatbubbles-outline', 'Messages', 'What members have asked the desk'),
);
const MEMBERS = group(
  page('members', 'people-outline', 'Members', 'Find, add or import people'),
  page('deletions', 'trash-outline', 'Deletion requests', 'Members who asked to be forgotten'),
);
const MONEY = group(page('money', 'cash-outline', 'Money', 'The till, debts and credit'));
const EVENTS = group(page('events', 'calendar-outline', 'Events', 'Clinics, tournaments and registrants'));
const RANKING: MenuGroup = {
  title: 'Ranking',
  icon: 'trophy-outline',
  pages: [
    page('disputes', 'flag-outline', 'Disputes', 'Confirm or void a result'),
    page('seasons', 'trophy-outline', 'Seasons', 'Start the ranking afresh'),
  ],
};
const COMPLEX: MenuGroup = {
  title: 'The complex',
  icon: 'settings-outline',
  pages: [
    page('courts', 'tennisball-outline', 'Courts', 'Names, sports, lengths and cover'),
    page('kiosks', 'flame-outline', 'Kiosks', 'Capacity and prices'),
    page('hours', 'time-outline', 'Opening hours', 'Each weekday and its slot length'),
    page('prices', 'pricetags-outline', 'Prices', 'Peak and off-peak times'),
    page('rules', 'reader-outline', 'House rules', 'How far ahead, how many, cancelling'),
    page('facts', 'sparkles-outline', 'Assistant', 'What it knows about the complex'),
    page('complex', 'business-outline', 'Complex details', 'Name, address, time zone and currency'),
    page('upkeep', 'pulse-outline', 'Mail and backups', 'Whether they are working'),
    page('poster', 'qr-code-outline', 'Poster', 'A QR code of your address, to print'),
    FIRST_DAY,
  ],
};

const EVERY_DAY = [DESK, MESSAGES, MEMBERS, MONEY, EVENTS];

export const GROUPS = [...EVERY_DAY, RANKING, COMPLEX];

/** A phone lists every page, under fewer headings. */
export const PHONE_SECTIONS = [
  { title: 'Every day', pages: EVERY_DAY.flatMap(({ pages }) => pages) },
  RANKING,
  COMPLEX,
];

export function isInMenu(pathname: string): boolean {
  return GROUPS.some(({ pages }) => pages.some(({ href }) => href === pathname));
}
