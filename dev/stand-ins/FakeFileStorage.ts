import type { DownloadRequest, FileStorage, FormPart } from '@/services/device/fileStorage';

/** Keeps files in memory. A temporary file is an object URL or a data URL. */
export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, Blob>();
  private readonly issuedUris: string[] = [];

  private getFile(path: string): Blob {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file exists at path "${path}"`);
    return file;
  }

  protected async writeFile(path: string, file: Blob): Promise<void> {
    this.files.set(path, file);
  }

  getUri(path: string): string {
    const uri = URL.createObjectURL(this.getFile(path));
    this.issuedUris.push(uri);
    return uri;
  }

  /** As in an iOS update: the files keep their paths, and every URI issued so far stops resolving. */
  moveDocumentDirectory(): void {
    this.issuedUris.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  }

  hasFile(path: string): boolean {
    return this.files.has(path);
  }

  async download({ url, headers, path, signal, onProgress }: DownloadRequest): Promise<void> {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
    const file = await response.blob();
    await this.writeFile(path, file);
    onProgress({ bytesWritten: file.size, totalBytes: file.size });
  }

  async readFirstBytes(path: string, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(await this.getFile(path).slice(0, byteCount).arrayBuffer());
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeFile(destinationPath, this.getFile(sourcePath));
    await this.deleteFile(sourcePath);
  }

  async importFile(temporaryUri: string, path: string): Promise<void> {
    await this.writeFile(path, await (await fetch(temporaryUri)).blob());
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    URL.revokeObjectURL(temporaryUri);
  }

  appendFormPart(formData: FormData, { fieldName, path, fileName }: FormPart): void {
    formData.append(fieldName, this.getFile(path), fileName);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) await this.deleteFile(filePath);
    }
  }
}
