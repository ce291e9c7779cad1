import type { DownloadRequest, FileStorage } from '@/services/device/fileStorage';

/** Keeps files in memory. */
export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Blob>();

  private getFile(path: string): Blob {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file exists at path "${path}"`);
    return file;
  }

  getUri(path: string): string {
    return URL.createObjectURL(this.getFile(path));
  }

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  async download({ url, headers, path, signal, onProgress }: DownloadRequest): Promise<void> {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
    const file = await response.blob();
    this.files.set(path, file);
    onProgress({ bytesWritten: file.size, totalBytes: file.size });
  }

  async readFirstBytes(path: string, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(await this.getFile(path).slice(0, byteCount).arrayBuffer());
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.files.set(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }
}
