export { ResultScreen as default } from '../../ui/terminal/ResultScreen';
