export { ComplianceScreen as default } from '../ui/compliance/compliance-screen';
