export { addFriend } from './friends';
export { forgetRankingOf, mergeRankingOf } from './members';
export { dayOnly, readPlayer } from './players';
export { awardPoints, reversePoints } from './points-log';
export { rankingFeature } from './routes';
export { openFirstSeason } from './seasons';
export { readRanking, standingsOf } from './standings';
export { searchPlayers } from './search';
