export { toPlateKey } from '../identity/plate-identity';
