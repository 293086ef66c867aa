export { PresetsScreen as default } from '../../ui/presets/PresetsScreen';
