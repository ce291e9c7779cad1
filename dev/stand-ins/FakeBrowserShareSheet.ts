import type { SharedFile, ShareSheet } from '@/services/device/shareSheet';

/** Saves the file as a browser download. */
export class FakeBrowserShareSheet implements ShareSheet {
  async shareFile({ uri, fileName }: SharedFile): Promise<void> {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  }
}
