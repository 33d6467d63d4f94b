export { DiningScreen as default } from '@/features/dining/dining-screen';
