export { AccuracyScreen as default } from '../../ui/accuracy/AccuracyScreen';
