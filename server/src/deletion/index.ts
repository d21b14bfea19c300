export { deletionFeature } from './routes';
