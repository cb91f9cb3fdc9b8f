export { ScanScreen as default } from '../../features/receipts/scan-screen';
