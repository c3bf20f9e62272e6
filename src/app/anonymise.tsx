export { AnonymiseScreen as default } from '../ui/anonymisation/anonymise-screen';
