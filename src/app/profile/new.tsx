export { NewProfileScreen as default } from '../../ui/profiles/profile-form-screen';
