export { DownloadScreen as default } from '../../../features/own-data/download-screen';
