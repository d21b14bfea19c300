export { forgetRankingOf } from './forget';
export { addFriend } from './friends';
export { readPlayer } from './players';
export { awardPoints, reversePoints } from './points-log';
export { rankingFeature } from './routes';
export { openFirstSeason } from './seasons';
export { readRanking, standingsOf } from './standings';
export { searchPlayers } from './search';
