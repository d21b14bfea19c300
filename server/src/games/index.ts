export { whyNotJoinable } from './join';
export { listOpenGames } from './open-games';
export { gamesFeature } from './routes';
