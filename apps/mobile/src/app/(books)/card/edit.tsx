export { CardEditorScreen as default } from '../../../features/card/editor-screen';
