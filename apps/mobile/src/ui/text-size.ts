import { useWindowDimensions } from 'react-native';

/** A font's size or line height. A phone grows these with its text size by itself. */
export const scalable: (points: number, mostGrowth?: number) => number = (points) => points;

export const useSystemTextScale = () => useWindowDimensions().fontScale;
