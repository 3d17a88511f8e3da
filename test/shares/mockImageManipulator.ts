import type { FileStore } from '@/platform/files/FileStore';
import type { Size } from '@core/geo/types';

/** The images that can be decoded, by URI, and the file store that receives the output. */
export const mockImageState: { sizes: Map<string, Size>; files?: FileStore } = { sizes: new Map() };

export const SaveFormat = { JPEG: 'jpeg' };

let outputCount = 0;

/** The content of a saved image: text that names its source and size. */
export function describeImage(sourceUri: string, { width, height }: Size): string {
  return `jpeg of ${sourceUri} at ${width}x${height}`;
}

/** Like the native resize, it keeps the aspect ratio for one dimension and also upscales. */
function computeOutputSize(source: Size, { width, height }: Partial<Size>): Size {
  const scale = width ? width / source.width : (height ?? source.height) / source.height;
  return {
    width: width ?? Math.round(source.width * scale),
    height: height ?? Math.round(source.height * scale),
  };
}

export const ImageManipulator = {
  manipulate(sourceUri: string) {
    let requestedSize: Partial<Size> = {};
    const context = {
      release: () => undefined,
      resize(size: Partial<Size>) {
        requestedSize = size;
        return context;
      },
      async renderAsync() {
        const sourceSize = mockImageState.sizes.get(sourceUri);
        if (sourceSize === undefined) throw new Error(`sourceUri=${sourceUri} cannot be decoded`);
        const size = computeOutputSize(sourceSize, requestedSize);
        async function saveAsync() {
          outputCount += 1;
          const bytes = Buffer.from(describeImage(sourceUri, size));
          const uri = await mockImageState.files?.writeTemporaryFile(`image-${outputCount}`, bytes);
          return { ...size, uri };
        }
        return { ...size, saveAsync, release: () => undefined };
      },
    };
    return context;
  },
};
