export { BusinessScreen as default } from '../../../../features/businesses/business-screen';
