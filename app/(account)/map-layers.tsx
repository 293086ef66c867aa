export { DefaultLayersScreen as default } from '../../ui/settings/DefaultLayersScreen';
