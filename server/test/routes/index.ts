import * as assistant from './assistant';
import * as bookings from './bookings';
import * as courts from './courts';
import * as desk from './desk';
import * as events from './events';
import * as members from './members';
import * as money from './money';
import * as platform from './platform';
import * as ranking from './ranking';

const AREAS = [platform, members, courts, bookings, money, desk, assistant, events, ranking];

/** Every route: who may call it, and a good request. `id` names a thing of the world's. */
export const ROUTE_TABLE = Object.assign({}, ...AREAS.map(({ routes }) => routes));

/** Each makes one thing of the owner's, or of the complex's, and returns its id. */
export const MAKERS = Object.assign({}, ...AREAS.map(({ makers }) => makers));
