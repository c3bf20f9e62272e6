import BookOpen from 'lucide-react-native/icons/book-open';
import Braces from 'lucide-react-native/icons/braces';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Sheet from 'lucide-react-native/icons/sheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { DeploymentExportKind } from '../../reports/deployment-exports';
import type { IconComponent } from '../components';

export interface ExportDefinition {
  kind: DeploymentExportKind;
  section: 'evidence' | 'operation' | 'data' | 'ics';
  icon: IconComponent;
  options: readonly ('language' | 'timeRange' | 'unitFilter')[];
}

export const FORCE_REPORT_DEFINITION: ExportDefinition = {
  kind: 'force_report_pdf',
  section: 'evidence',
  icon: Users,
  options: ['language', 'timeRange', 'unitFilter'],
};

export const EXPORT_DEFINITIONS: readonly ExportDefinition[] = [
  { kind: 'logbook_pdf', section: 'evidence', icon: BookOpen, options: ['language', 'timeRange'] },
  FORCE_REPORT_DEFINITION,
  { kind: 'integrity_pdf', section: 'evidence', icon: ShieldCheck, options: ['language'] },
  { kind: 'force_overview_pdf', section: 'operation', icon: Truck, options: ['language'] },
  { kind: 'check_in_list_pdf', section: 'operation', icon: ClipboardPen, options: ['language'] },
  { kind: 'ics_211_pdf', section: 'ics', icon: ClipboardList, options: ['timeRange'] },
  { kind: 'ics_214_pdf', section: 'ics', icon: BookOpen, options: ['timeRange'] },
  { kind: 'workbook_xlsx', section: 'data', icon: FileSpreadsheet, options: ['language', 'timeRange'] },
  { kind: 'units_csv', section: 'data', icon: Sheet, options: ['language', 'timeRange', 'unitFilter'] },
  { kind: 'logbook_csv', section: 'data', icon: Sheet, options: ['language', 'timeRange'] },
  { kind: 'logbook_json', section: 'data', icon: Braces, options: [] },
];
