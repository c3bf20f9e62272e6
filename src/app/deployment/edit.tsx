export { EditDeploymentScreen as default } from '../../ui/deployments/deployment-form-screen';
