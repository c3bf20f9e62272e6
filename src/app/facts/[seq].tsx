export { FactCorrectionScreen as default } from '../../ui/history/fact-correction-screen';
