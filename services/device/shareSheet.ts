import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
}

export interface ShareSheet {
  shareFile: (file: SharedFile) => Promise<void>;
}

export function createSystemShareSheet(): ShareSheet {
  return {
    shareFile: ({ uri, fileName, mimeType, uti }) => shareAsync(uri, { dialogTitle: fileName, mimeType, UTI: uti }),
  };
}
