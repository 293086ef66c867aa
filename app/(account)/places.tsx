export { SavedPlacesScreen as default } from '../../ui/places/SavedPlacesScreen';
