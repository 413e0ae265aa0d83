import sharp, {type OverlayOptions} from 'sharp';

const COLUMN_COUNT = 6;
const CELL_SIZE_PX = 400;
const CAPTION_HEIGHT_PX = 56;
const GAP_PX = 16;

export interface Cell {
  /** Absent when the call failed. */
  image?: Buffer;
  /** At most two lines, without Pango markup. */
  caption: string;
}

async function createCellOverlays(
  {image, caption}: Cell,
  index: number,
): Promise<OverlayOptions[]> {
  const left = GAP_PX + (index % COLUMN_COUNT) * (CELL_SIZE_PX + GAP_PX);
  const top =
    GAP_PX + Math.floor(index / COLUMN_COUNT) * (CELL_SIZE_PX + CAPTION_HEIGHT_PX + GAP_PX);
  const source = image
    ? sharp(image)
    : sharp({create: {width: 1, height: 1, channels: 3, background: '#ddd'}});
  const thumbnail = source.resize(CELL_SIZE_PX, CELL_SIZE_PX, {fit: 'contain', background: '#eee'});
  return [
    {input: await thumbnail.png().toBuffer(), left, top},
    {
      input: {text: {text: caption, font: 'sans 18', rgba: true}},
      left,
      top: top + CELL_SIZE_PX + 8,
    },
  ];
}

/** Returns a JPEG with `cells` in a grid. */
export async function drawContactSheet(cells: Cell[]): Promise<Buffer> {
  const rowCount = Math.ceil(cells.length / COLUMN_COUNT);
  const width = GAP_PX + COLUMN_COUNT * (CELL_SIZE_PX + GAP_PX);
  const height = GAP_PX + rowCount * (CELL_SIZE_PX + CAPTION_HEIGHT_PX + GAP_PX);
  const overlays = await Promise.all(cells.map(createCellOverlays));
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .composite(overlays.flat())
    .jpeg({quality: 90})
    .toBuffer();
}
