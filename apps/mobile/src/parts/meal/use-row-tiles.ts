import { useWindowDimensions } from 'react-native';
import { useRoom } from '@/ui/room';

/** In points at normal text size. */
const TILES_FROM_WIDTH = 350;

/** Whether a meal's rows have room for their icons. On a small phone the amount and its marks need it. */
export function useRowTiles(): boolean {
  return useWindowDimensions().width / useRoom().scale >= TILES_FROM_WIDTH;
}
