export { ExportsScreen as default } from '../../features/exports/exports-screen';
