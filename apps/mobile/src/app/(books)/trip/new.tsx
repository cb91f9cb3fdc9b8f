export { NewTripScreen as default } from '../../../features/trip-editor/new-trip-screen';
