import { Directory, File, FileMode, Paths } from 'expo-file-system';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** `totalBytes` is not positive when the server streams without a length. */
  onProgress: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

/** Paths are relative to the document directory, whose absolute location changes when iOS updates the app. */
export interface FileStorage {
  getUri: (path: string) => string;
  hasFile: (path: string) => boolean;
  /** Rejects unless the status is 2xx. */
  download: (request: DownloadRequest) => Promise<void>;
  readFirstBytes: (path: string, byteCount: number) => Promise<Uint8Array>;
  /** Replaces the destination if it exists. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (path: string) => Promise<void>;
}

function getFile(path: string): File {
  return new File(Paths.document, ...path.split('/'));
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDocumentFileStorage(): FileStorage {
  return {
    getUri: (path) => getFile(path).uri,
    hasFile: (path) => getFile(path).exists,
    download: async ({ url, path, ...options }) => {
      await File.downloadFileAsync(url, prepareFile(path), { ...options, idempotent: true });
    },
    readFirstBytes: async (path, byteCount) => {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    moveFile: (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true }),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, ...path.split('/'))),
  };
}
