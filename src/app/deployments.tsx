export { DeploymentsScreen as default } from '../ui/deployments/deployments-screen';
