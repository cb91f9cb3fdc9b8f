export { CodeScreen as default } from '../../../features/card/code-screen';
