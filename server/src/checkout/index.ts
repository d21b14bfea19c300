export { checkoutFeature } from './routes';
