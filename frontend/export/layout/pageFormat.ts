import type { Timesheet } from '@/domain/timesheet';

/** In points. */
export interface PageFormat {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

const A4_SHORT_SIDE = 595;
const A4_LONG_SIDE = 842;
const MARGINS = { top: 38, right: 36, bottom: 20, left: 36 };

export function getPageFormat({ template }: Timesheet): PageFormat {
  return template?.orientation === 'landscape'
    ? { width: A4_LONG_SIDE, height: A4_SHORT_SIDE, margins: MARGINS }
    : { width: A4_SHORT_SIDE, height: A4_LONG_SIDE, margins: MARGINS };
}

/** Returns the area within the margins, in pixels of `pointsPerPixel` points each. */
export function getPrintableSize({ width, height, margins }: PageFormat, pointsPerPixel: number) {
  return {
    width: Math.floor((width - margins.left - margins.right) / pointsPerPixel),
    height: Math.floor((height - margins.top - margins.bottom) / pointsPerPixel),
  };
}
