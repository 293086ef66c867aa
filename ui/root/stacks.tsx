import { Stack } from 'expo-router';
import { PAGE_OPTIONS, SHEET_OPTIONS } from '../navigation';

export const PageStack = () => <Stack screenOptions={PAGE_OPTIONS} />;

export const SheetStack = () => <Stack screenOptions={SHEET_OPTIONS} />;
