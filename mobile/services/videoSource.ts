export interface VideoSourceState {
  /** Undefined while it loads. */
  source?: number | string;
  /** Present when it failed to load. */
  retry?: () => void;
}

/** On a phone the file is inside the app. */
export const useVideoSource = (file: number): VideoSourceState => ({ source: file });
