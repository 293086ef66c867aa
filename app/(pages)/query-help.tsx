export { HelpScreen as default } from '../../ui/terminal/HelpScreen';
