export { readMember } from './directory';
export { membersFeature } from './routes';
export { checkNotLastStaff } from './standing';
export { takeOutOfEverything } from './take-out';
