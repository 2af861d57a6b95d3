import { isStorageFull } from '@bookcubby/store';
import { COVER_FORMAT, type CoverPhotos } from '@/ports';
import type { BrowserFiles } from './BrowserFiles';
import { chooseFile } from './chooseFile';
import { controls } from './controls';

/** Takes the middle of the picture, where a tablet would let the teacher move the frame. */
async function toCover(picture: Blob): Promise<Blob> {
  const { width, height, quality } = COVER_FORMAT;
  const image = await createImageBitmap(picture);
  const scale = Math.max(width / image.width, height / image.height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.drawImage(image, -image.width / 2, -image.height / 2);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export function browserPhotos(files: BrowserFiles): CoverPhotos {
  return {
    async capture(source) {
      if (controls.photosDenied) return { outcome: 'refused' };
      const picture = await chooseFile({
        accept: 'image/*',
        ...(source === 'camera' && { capture: 'environment' }),
      });
      if (!picture) return { outcome: 'cancelled' };
      try {
        const path = `${files.cacheDir}/${crypto.randomUUID()}.jpg`;
        await files.put(path, await toCover(picture));
        return { outcome: 'captured', path };
      } catch (error) {
        return { outcome: isStorageFull(error) ? 'storageFull' : 'unreadable' };
      }
    },
  };
}
