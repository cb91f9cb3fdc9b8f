export { NewBusinessScreen as default } from '../../../../features/businesses/business-screen';
