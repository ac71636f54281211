export type FileSource = 'camera' | 'library' | 'document';

/** What a picker returned. Its size is unknown, and its type only a claim. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string | undefined;
  /** From the camera or the library, or any image that the server would not take as it is. */
  isPhoto: boolean;
}

/** A request body that is ready to send, with the true size of its file. */
export interface FileForm {
  form: FormData;
  bytes: number;
}
