export interface UploadRequest {
  objectKey: string;
  mime: string;
  sizeBytes: number;
}

export interface SignedUpload {
  uploadUrl: string;
  headers: Record<string, string>;
}

export interface ObjectStorage {
  /** The scheme of stable references: `<urlScheme>://<objectKey>`. */
  urlScheme: string;
  signUpload: (request: UploadRequest) => Promise<SignedUpload>;
  signDownload: (objectKey: string) => Promise<string>;
  /** Returns null for a missing object. */
  readObjectSize: (objectKey: string) => Promise<number | null>;
  copyObject: (sourceKey: string, objectKey: string) => Promise<void>;
  listObjectKeys: (prefix: string) => Promise<string[]>;
  deleteObjects: (objectKeys: string[]) => Promise<void>;
  /** Returns true if deleting the unused `objectKey` leaves a delete marker. */
  detectVersioning: (objectKey: string) => Promise<boolean>;
}
