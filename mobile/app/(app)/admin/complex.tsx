export { ComplexDetailsScreen as default } from '@/complex-admin';
