import { useWindowDimensions } from "react-native";

// A little over the mean width of a letter in a row's title.
const LETTER_WIDTH = 8.7;
// So that a subtitle's words fit under a short title too.
const LEAST_LETTERS = 10;
const MOST_LINES = 3;

/**
 * The width in which a title breaks no word, and the lines that it may take. The width is an
 * estimate, since a phone's layout cannot size a box by its longest word.
 */
export function useTitleRoom(title: string): { width: number; lines: number } {
  const { fontScale } = useWindowDimensions();
  const letters = Math.max(LEAST_LETTERS, ...title.split(/[\s-]/).map((word) => word.length));
  return { width: letters * LETTER_WIDTH * fontScale, lines: Math.ceil(MOST_LINES * fontScale) };
}
