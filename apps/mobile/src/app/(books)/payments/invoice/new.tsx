export { NewInvoiceScreen as default } from '../../../../features/invoices/invoice-screens';
