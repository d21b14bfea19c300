export { membersFeature } from './routes';
export { checkNotLastStaff } from './standing';
