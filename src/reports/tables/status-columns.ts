import { dataFileMessages } from '../../i18n/data-file-messages';
import { reportMessages } from '../../i18n/report-messages';
import type { ReportScope } from '../report-scope';
import type { DataColumn } from './data-column';

export function formatDeploymentName({
  snapshot: { deployment },
  options: { language },
}: ReportScope): string {
  return deployment.is_exercise
    ? `${reportMessages[language].exercise}: ${deployment.name}`
    : deployment.name;
}

export function formatVerificationResult({
  snapshot: { chain },
  options: { language },
}: ReportScope): string {
  return chain.chainBreak
    ? reportMessages[language].chainBrokenAt(chain.chainBreak.seq)
    : dataFileMessages[language].intactUpTo(chain.head.seq);
}

/** A table has no page header, so each row states an exercise and the verification result. */
export function listStatusColumns(scope: ReportScope): DataColumn<unknown>[] {
  const { language } = scope.options;
  const [name, result] = [formatDeploymentName(scope), formatVerificationResult(scope)];
  return [
    [reportMessages[language].deployment, () => name],
    [dataFileMessages[language].verification, () => result],
  ];
}
