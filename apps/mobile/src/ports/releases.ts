/** On the web the app moves itself to a new release. On phones the store does. */
export interface Releases {
  /** Tells when a new release is stored and ready, and hands over the way to switch to it. */
  watch: (onReady: (switchToIt: () => void) => void) => void;
}
