export { BulletinScreen as default } from '@features/bulletin/BulletinScreen';
