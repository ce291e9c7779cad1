import { Directory, File, FileMode, Paths } from 'expo-file-system';

// React Native's own overload, which TypeScript's DOM library lacks.
declare global {
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** `totalBytes` is not positive when the server streams without a length. */
  onProgress: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

export interface FormPart {
  fieldName: string;
  path: string;
  fileName: string;
  mimeType: string;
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
  /** Copies a temporary file, such as the camera's output, out of the cache directory, which the system may clear. */
  importFile: (temporaryUri: string, path: string) => Promise<void>;
  /** Never rejects. */
  deleteTemporaryFile: (temporaryUri: string) => Promise<void>;
  appendFormPart: (formData: FormData, part: FormPart) => void;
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
    importFile: async (temporaryUri, path) => new File(temporaryUri).copy(prepareFile(path)),
    deleteTemporaryFile: async (temporaryUri) => {
      try {
        deleteIfPresent(new File(temporaryUri));
      } catch {
        // The file stays in the cache directory until the system clears it.
      }
    },
    // React Native's XMLHttpRequest streams a part of this shape from the file.
    appendFormPart: (formData, { fieldName, path, fileName, mimeType }) =>
      formData.append(fieldName, { uri: getFile(path).uri, name: fileName, type: mimeType }),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, ...path.split('/'))),
  };
}
