export { SituationReportScreen as default } from '../ui/situation-reports/situation-report-screen';
