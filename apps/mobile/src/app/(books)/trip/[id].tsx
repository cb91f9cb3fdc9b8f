export { TripScreen as default } from '../../../features/trip-editor/trip-screen';
