export { PrivacyScreen as default } from '../ui/documents/text-document-screen';
