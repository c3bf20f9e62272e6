import type { ComplianceReport, TestResult } from '../domain/compliance/compliance-report';
import type { Language } from '../domain/language';
import { formatDateTime } from '../domain/time/format-time';
import { defineMessages } from './define-messages';

export const complianceMessages = defineMessages({
  en: {
    title: 'Compliance report',
    explanation:
      'Generated from the automated tests of this build; it is not a certification. “Not verified on a device” means that the tests passed with stand-ins for the phone’s native functions.',
    notRunNotice: 'The tests have not run on the source of this build.',
    version: 'Version',
    commit: 'Commit',
    uncommittedChanges: 'with uncommitted changes',
    sourceHash: 'Source hash',
    testedAt: 'Tests run',
    masterHash: 'Master hash',
    requirements: 'Requirements',
    requirement: 'Requirement',
    status: 'Status',
    source: 'Source',
    evidence: 'Evidence',
    deviation: 'Deviation',
    evidenceCount: (passedCount: number, testCount: number) => `Tests passed: ${passedCount} of ${testCount}`,
    noEvidence: 'No test result',
    statuses: {
      passed: 'Passed',
      failed: 'Failed',
      missing: 'Missing',
      not_run: 'Not run',
      not_verified_on_device: 'Not verified on a device',
    },
    testStatuses: { passed: 'passed', failed: 'FAILED', skipped: 'not run' },
    sources: {
      features: 'Specification: features',
      screens: 'Specification: screens',
      rules: 'Specification: rules',
      acceptance: 'Specification: acceptance checks',
      services: 'Specification: services',
    },
  },
  de: {
    title: 'Konformitätsbericht',
    explanation:
      'Erzeugt aus den automatischen Tests dieses Builds; keine Zertifizierung. „Nicht auf einem Gerät geprüft“ heißt: Die Tests wurden mit Ersatz für die nativen Funktionen des Telefons bestanden.',
    notRunNotice: 'Für den Quelltext dieses Builds liegen keine Testergebnisse vor.',
    version: 'Version',
    commit: 'Commit',
    uncommittedChanges: 'mit nicht eingecheckten Änderungen',
    sourceHash: 'Quelltext-Hash',
    testedAt: 'Testlauf',
    masterHash: 'Master-Hash',
    requirements: 'Anforderungen',
    requirement: 'Anforderung',
    status: 'Status',
    source: 'Quelle',
    evidence: 'Nachweis',
    deviation: 'Abweichung',
    evidenceCount: (passedCount, testCount) => `Bestandene Tests: ${passedCount} von ${testCount}`,
    noEvidence: 'Kein Testergebnis',
    statuses: {
      passed: 'Bestanden',
      failed: 'Fehlgeschlagen',
      missing: 'Fehlt',
      not_run: 'Nicht ausgeführt',
      not_verified_on_device: 'Nicht auf einem Gerät geprüft',
    },
    testStatuses: { passed: 'bestanden', failed: 'FEHLGESCHLAGEN', skipped: 'nicht ausgeführt' },
    sources: {
      features: 'Spezifikation: Funktionen',
      screens: 'Spezifikation: Ansichten',
      rules: 'Spezifikation: Regeln',
      acceptance: 'Spezifikation: Abnahmeprüfungen',
      services: 'Spezifikation: Dienste',
    },
  },
});

/** The labelled values that identify a report's build and test run. */
export function listReportFacts(
  report: ComplianceReport,
  language: Language,
): { label: string; value: string }[] {
  const messages = complianceMessages[language];
  return [
    {
      label: messages.version,
      value: report.hasUncommittedChanges
        ? `${report.version}, ${messages.uncommittedChanges}`
        : report.version,
    },
    {
      label: messages.testedAt,
      value: report.testedAt ? formatDateTime(report.testedAt, language) : messages.statuses.not_run,
    },
    { label: messages.commit, value: report.commit ?? '–' },
    { label: messages.sourceHash, value: report.sourceHash },
    { label: messages.masterHash, value: report.masterHash },
  ];
}

export function formatEvidence({ file, title, status }: TestResult, language: Language): string {
  return `${file}: ${title} (${complianceMessages[language].testStatuses[status]})`;
}
