export { ProfilesScreen as default } from '../ui/profiles/profiles-screen';
