export { readClauses } from './clauses';
export type { Context } from './context';
export { intentModel } from './intents';
export { requestsOf } from './requests';
