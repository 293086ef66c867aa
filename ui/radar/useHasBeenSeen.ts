import { useIsFocused } from 'expo-router';
import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';

const LOOK_MS = 400;

/** Turns true once a view has been scrolled onto the screen, whatever scrolls it. */
export function useHasBeenSeen(view: RefObject<View | null>): boolean {
  const [isSeen, setSeen] = useState(false);
  const isFocused = useIsFocused();
  const screen = useWindowDimensions();
  useEffect(() => {
    if (isSeen || !isFocused) return;
    const timer = setInterval(() => {
      view.current?.measureInWindow((x, y, width, height) => {
        const isAcross = width > 0 && x >= 0 && x + width <= screen.width;
        if (isAcross && y < screen.height && y + height > 0) setSeen(true);
      });
    }, LOOK_MS);
    return () => clearInterval(timer);
  }, [view, isSeen, isFocused, screen]);
  return isSeen;
}
