/**
 * A company's media storage.
 *
 * Throw a `RemoteError` of kind `rejected` for a photo that will never be
 * accepted. Any other error leaves the photo pending, to be tried again.
 */
export type PhotoStore = {
  /**
   * Stores a JPEG and resolves with its remote URL. Called again with the same
   * id after a lost reply, and for several photos at once.
   */
  put(photoId: string, localUri: string): Promise<string>;
  /** Resolves with a URI that an `Image` can show; null for an unknown id. */
  get(photoId: string): Promise<string | null>;
};
