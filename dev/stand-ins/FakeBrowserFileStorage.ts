import { FakeFileStorage } from './FakeFileStorage';

const STORE_NAME = 'files';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Mirrors the files to IndexedDB, so that they survive a reload as a phone's documents survive a restart. */
export class FakeBrowserFileStorage extends FakeFileStorage {
  private database?: IDBDatabase;

  /** Loads the stored files. Await it before the app starts, because `hasFile` is synchronous. */
  async open(): Promise<void> {
    const request = indexedDB.open('gatehouse-documents');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    this.database = await waitForRequest(request);
    const entries = await waitForRequest<{ path: string; file: Blob }[]>(this.getObjectStore().getAll());
    for (const { path, file } of entries) this.files.set(path, file);
  }

  private getObjectStore(): IDBObjectStore {
    if (!this.database) throw new Error('FakeBrowserFileStorage.open has not completed');
    return this.database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  }

  protected override async writeFile(path: string, file: Blob): Promise<void> {
    await waitForRequest(this.getObjectStore().put({ path, file }));
    await super.writeFile(path, file);
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    await waitForRequest(this.getObjectStore().delete(path));
  }
}
