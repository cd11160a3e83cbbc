import {useWindowDimensions} from 'react-native';
import {spacing} from '../../theme';

/** The width of one of `columnCount` equal columns inside the screen gutter. */
export function useColumnWidth(columnCount: number, gap: number): number {
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  return (contentWidth - (columnCount - 1) * gap) / columnCount;
}
