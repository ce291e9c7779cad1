import { resolveObjectURL } from 'node:buffer';
import sharp from 'sharp';
import type { PhotoCompressor, PhotoLibrary } from '@/services/device/photoServices';
import { getResizeTarget } from '@/utils/imageSize';
import { FakePermission } from './FakePermission';

/** The gallery and the image manipulator. Their temporary files are object URLs, which FakeFileStorage can import. */
export class FakePhotoServices implements PhotoLibrary, PhotoCompressor {
  readonly permission = new FakePermission();
  /** What the resident chooses next. With 'never', the gallery stays open. */
  selection: Buffer[] | 'never' = [];
  pendingSelection: Buffer[] = [];
  private readonly temporaryUris: string[] = [];

  createTemporaryFile(content: Buffer) {
    const uri = URL.createObjectURL(new Blob([new Uint8Array(content)]));
    this.temporaryUris.push(uri);
    return uri;
  }

  countTemporaryFiles() {
    return this.temporaryUris.filter((uri) => resolveObjectURL(uri)).length;
  }

  clearCacheDirectory() {
    this.temporaryUris.forEach((uri) => URL.revokeObjectURL(uri));
  }

  async pickPhotos() {
    if (this.permission.state !== 'granted') throw new Error(`The gallery permission is ${this.permission.state}`);
    if (this.selection === 'never') return new Promise<string[]>(() => undefined);
    return this.selection.map((content) => this.createTemporaryFile(content));
  }

  async takePendingPhotos() {
    return this.pendingSelection.splice(0).map((content) => this.createTemporaryFile(content));
  }

  async compressPhoto(uri: string) {
    const image = sharp(Buffer.from(await (await fetch(uri)).arrayBuffer()), { autoOrient: true });
    const resizeTarget = getResizeTarget((await image.metadata()).autoOrient);
    if (resizeTarget) image.resize(resizeTarget);
    return this.createTemporaryFile(await image.jpeg({ quality: 70 }).toBuffer());
  }
}
