export type { Context } from './context';
export { readClauses } from './message';
export { requestsOf } from './requests';
export { trainedModel } from './trained-model';
