import { layoutCollage } from './collage';

const AREA = { x: 10, y: 100, width: 360, height: 400 };
const LANDSCAPE = { width: 4000, height: 3000 };
const PORTRAIT = { width: 1080, height: 1920 };

describe('layoutCollage', () => {
  it('centers one photo at the largest size that fits', () => {
    expect(layoutCollage([LANDSCAPE], AREA).rect).toEqual({
      x: 10,
      y: 165,
      width: 360,
      height: 270,
    });
  });

  it('keeps the aspect ratio of each photo', () => {
    const sizes = [LANDSCAPE, PORTRAIT, PORTRAIT, LANDSCAPE];
    expect(layoutCollage(sizes, AREA).tiles.map(({ width, height }) => width / height)).toEqual(
      sizes.map(({ width, height }) => expect.closeTo(width / height)),
    );
  });

  it('stacks two landscape photos within the height of the area', () => {
    const { rect, tiles } = layoutCollage([LANDSCAPE, LANDSCAPE], AREA);
    expect(tiles[1].y).toBeGreaterThan(tiles[0].height);
    expect(rect.height).toBeCloseTo(AREA.height);
  });

  it('shows a photo of unknown size as a square', () => {
    expect(layoutCollage([{ width: 0, height: 0 }], AREA).rect).toMatchObject({
      width: 360,
      height: 360,
    });
  });
});
