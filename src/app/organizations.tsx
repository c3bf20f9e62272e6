export { OrganizationsScreen as default } from '../ui/organizations/organizations-screen';
