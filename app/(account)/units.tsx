export { UnitsScreen as default } from '../../ui/settings/UnitsScreen';
