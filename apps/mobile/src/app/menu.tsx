export { MenuScreen as default } from '@/features/dining/menu-screen';
