export type SharedFile = {
  uri: string;
  /** The name that the receiving app sees. It must contain no path separator. */
  fileName: string;
  mimeType: string;
};

export type Sharing = {
  /** Opens the system share sheet, or downloads the file where there is none. `file.uri` may be deleted afterwards. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system share sheet, or copies the text where there is none. */
  shareText(text: string): Promise<"shared" | "copied">;
  copyText(text: string): Promise<void>;
};
