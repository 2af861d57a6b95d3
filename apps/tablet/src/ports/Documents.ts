export interface PickedFile {
  /** A private copy, which the caller removes when done. */
  path: string;
  name: string;
  size: number;
}

export interface Documents {
  /** Null if the teacher cancels. */
  pick(): Promise<PickedFile | null>;
  /** Offers a file from the cache folder to the share sheet. False if the teacher cancels. */
  share(path: string, mimeType: string): Promise<boolean>;
}
