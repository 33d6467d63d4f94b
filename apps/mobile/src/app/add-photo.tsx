export { AddPhotoScreen as default } from '@/features/scan/add-photo-screen';
