export { ScannedScreen as default } from '../../../features/receipts/scanned-screen';
