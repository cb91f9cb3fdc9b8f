export { codeFile, signFile } from '../../card/files';
export { writePdf } from './pdf-writer';
