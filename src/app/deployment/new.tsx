export { NewDeploymentScreen as default } from '../../ui/deployments/deployment-form-screen';
