export { MileageYearScreen as default } from '../../features/mileage-year/mileage-year-screen';
