interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
