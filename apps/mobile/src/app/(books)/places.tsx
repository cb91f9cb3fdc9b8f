export { PlacesScreen as default } from '../../features/places/places-screen';
