export { type Finding, Handbook } from './handbook';
export type { Passage } from './passage';
