import { router, type NativeStackNavigationOptions } from 'expo-router';
import { create } from 'zustand';

/** Where the user belongs at present: Forecast, or else sign-in, the welcome or the Paywall. */
export const useHome = create(() => ({ href: '/' }));

/** A screen that a link opened has nothing behind it, and leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useHome.getState().href);
}

/** The props of a row or button that opens a route. */
export const opens = (path: string) => ({ onPress: () => router.push(path) });

export const PAGE_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Contained, so that toasts stay above the sheet on iOS. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'fade',
};
