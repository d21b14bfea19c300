export { VisitScreen as default } from '@/visitors';
