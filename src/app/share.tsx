export { ShareScreen as default } from '../ui/share/share-screen';
