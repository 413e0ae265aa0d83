export const CROP_RATIOS = ['free', '1:1', '4:5', '3:4', '2:3', '9:16', '16:9', '3:2'] as const;

export type CropRatio = (typeof CROP_RATIOS)[number];

/** Width divided by height, or null for a manual crop. */
export const ASPECT_RATIOS: Record<CropRatio, number | null> = {
  free: null,
  '1:1': 1,
  '4:5': 4 / 5,
  '3:4': 3 / 4,
  '2:3': 2 / 3,
  '9:16': 9 / 16,
  '16:9': 16 / 9,
  '3:2': 3 / 2,
};
