export { RulesScreen as default } from '@/complex-admin';
