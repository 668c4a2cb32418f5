import type { ComponentType, Ref } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export type Shutter = {
  /** Resolves with the URI of a temporary JPEG. */
  capture(): Promise<string>;
};

type PreviewProps = { torch: boolean; onError(error: Error): void };
export type ViewfinderProps = PreviewProps & { ref: Ref<Shutter> };
export type ScannerProps = PreviewProps & {
  /** Fires again and again while a code is in view. */
  onCode(text: string): void;
};

/** Both views fill their parent, and mount only after access is granted. */
export type Camera = {
  requestAccess(): Promise<CameraAccess>;
  openSettings(): Promise<void>;
  Viewfinder: ComponentType<ViewfinderProps>;
  Scanner: ComponentType<ScannerProps>;
};

/** Resolves with at most `limit` temporary URIs; with none if cancelled. */
export type PickFromGallery = (limit: number) => Promise<string[]>;

/** Resolves with the URI of a temporary image of what the app shows now. */
export type TakeScreenshot = () => Promise<string>;

export type ResizedImage = { uri: string; width: number; height: number };

/** Writes a temporary JPEG, never enlarged. Rejects what is not an image. */
export type ResizeImage = (
  uri: string,
  /** `quality` runs from 0 to 1. */
  target: { longEdge: number; quality: number },
) => Promise<ResizedImage>;

/** Lasting files in the documents folder, whose own path can change. */
export type PhotoFiles = {
  /** Moves a temporary file in. */
  keep(tempUri: string, folder: string, name: string): Promise<void>;
  /** The file's URI for now, never to be stored; null if it is gone. */
  uriOf(folder: string, name: string): Promise<string | null>;
  /** File names; none if the folder does not exist. */
  list(folder: string): Promise<string[]>;
  /** A missing file is no error. */
  remove(folder: string, name: string): Promise<void>;
};
