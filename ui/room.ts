import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, GUTTER, ROOMY_HEIGHT } from '../theme/metrics';
import { useTextScale } from './Text';

/** Rows are drawn for the narrowest phone, whose cards hold 256, and still fit in this. */
const LEAST_ROW_WIDTH = 248;

/** The width inside a card as its text feels it: text of twice the size has half the room. */
export const useTextRoom = (): number =>
  (Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * GUTTER) / useTextScale();

/** Whether the text is so large that a row must give its parts a line each. */
export const useStacked = (): boolean => useTextRoom() < LEAST_ROW_WIDTH;

export const useShortScreen = (): boolean => useWindowDimensions().height < ROOMY_HEIGHT;
