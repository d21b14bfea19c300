import { accountsFeature } from './accounts';
import { assistantFeature } from './assistant';
import { availabilityFeature } from './availability';
import { bookingsFeature } from './bookings';
import { challengesFeature } from './challenges';
import { checkoutFeature } from './checkout';
import { complexFeature } from './complex';
import { complexAdminFeature } from './complex-admin';
import { deletionFeature } from './deletion';
import { deskFeature } from './desk';
import { deskMessagesFeature } from './desk-messages';
import { eventsFeature } from './events';
import { gamesFeature } from './games';
import { matchesFeature } from './matches';
import { membersFeature } from './members';
import { notificationsFeature } from './notifications';
import { photosFeature } from './photos';
import { rankingFeature } from './ranking';
import { statusFeature } from './status';
import { watchesFeature } from './watches';
import type { Feature } from './http/feature';

export const FEATURES: Feature[] = [
  statusFeature,
  accountsFeature,
  membersFeature,
  complexFeature,
  complexAdminFeature,
  availabilityFeature,
  bookingsFeature,
  gamesFeature,
  watchesFeature,
  deskFeature,
  checkoutFeature,
  notificationsFeature,
  assistantFeature,
  deskMessagesFeature,
  rankingFeature,
  matchesFeature,
  challengesFeature,
  eventsFeature,
  photosFeature,
  deletionFeature,
];
