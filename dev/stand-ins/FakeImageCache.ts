import type { ImageCache } from '@/services/device/imageCache';

/** Keeps images in memory, and counts the calls to `clear`. No image view reads from it. */
export class FakeImageCache implements ImageCache {
  readonly images = new Map<string, Blob>();
  clearCount = 0;

  async storeImage(fileUri: string, cacheKey: string): Promise<void> {
    this.images.set(cacheKey, await (await fetch(fileUri)).blob());
  }

  async clear(): Promise<void> {
    this.images.clear();
    this.clearCount += 1;
  }
}
