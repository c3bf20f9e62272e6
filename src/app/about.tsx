export { AboutScreen as default } from '../ui/settings/about-screen';
