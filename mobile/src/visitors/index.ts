export { VisitScreen } from './components/VisitScreen';
