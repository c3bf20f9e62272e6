export { EditProfileScreen as default } from '../../ui/profiles/profile-form-screen';
