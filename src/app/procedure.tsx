export { ProcedureScreen as default } from '../ui/documents/text-document-screen';
