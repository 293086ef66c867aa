export { LocationScreen as default } from '../ui/places/LocationScreen';
