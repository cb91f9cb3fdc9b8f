export { MissingTripScreen as default } from '../../../features/trip-editor/missing-trip-screen';
