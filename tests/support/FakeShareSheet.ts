import type { SharedFile, ShareSheet } from '@/services/device/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
