export { PacksScreen as default } from '@/features/settings/packs-screen';
