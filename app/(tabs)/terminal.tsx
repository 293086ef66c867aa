export { TerminalScreen as default } from '../../ui/terminal/TerminalScreen';
