export { PersonalDataScreen as default } from '../ui/personal-data/personal-data-screen';
