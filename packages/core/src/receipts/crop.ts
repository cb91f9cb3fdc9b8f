import { clamp } from 'es-toolkit';
import type { Size } from './api';

/** The part of a photo to keep. Each edge is a share of the photo's width or height. */
export type Crop = Record<'left' | 'top' | 'right' | 'bottom', number>;

export interface Corner {
  across: 'left' | 'right';
  down: 'top' | 'bottom';
}

export const WHOLE_PHOTO: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_SHARE = 0.1;

/** The corner stays on the photo, and never crosses the opposite one. */
export function moveCorner(crop: Crop, { across, down }: Corner, byX: number, byY: number): Crop {
  const limits: Record<keyof Crop, [number, number]> = {
    left: [0, crop.right - MIN_SHARE],
    right: [crop.left + MIN_SHARE, 1],
    top: [0, crop.bottom - MIN_SHARE],
    bottom: [crop.top + MIN_SHARE, 1],
  };
  const moved = (edge: keyof Crop, by: number) => clamp(crop[edge] + by, ...limits[edge]);
  return { ...crop, [across]: moved(across, byX), [down]: moved(down, byY) };
}

export function cropPixels({ left, top, right, bottom }: Crop, { width, height }: Size) {
  const [originX, originY] = [Math.round(left * width), Math.round(top * height)];
  return {
    originX,
    originY,
    width: Math.round(right * width) - originX,
    height: Math.round(bottom * height) - originY,
  };
}
