import type { ImageCache } from '@/services/device/imageCache';

/** Holds no image, and counts the calls to `clear`. */
export class FakeImageCache implements ImageCache {
  clearCount = 0;

  async clear(): Promise<void> {
    this.clearCount += 1;
  }
}
