export interface Size {
  width: number;
  height: number;
}

/** The share of the viewfinder's width and height that the framing guide takes. */
export const GUIDE_SHARE = 0.84;

/** The part of a photo that lay inside the guide. The viewfinder shows the photo's middle, scaled to cover it. */
export function guideWithin(photo: Size, viewfinder: Size) {
  const scale = Math.min(photo.width / viewfinder.width, photo.height / viewfinder.height) * GUIDE_SHARE;
  const width = Math.round(viewfinder.width * scale);
  const height = Math.round(viewfinder.height * scale);
  return {
    width,
    height,
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
  };
}
