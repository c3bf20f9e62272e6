export { StrengthReportScreen as default } from '../ui/situation-reports/strength-report-screen';
