export interface ConnectivityService {
  /**
   * Calls `listener` when the device loses, regains or switches its network, and when the app
   * resumes after a suspension. The device counts as online until the first call. Returns the
   * unsubscribe function.
   */
  onChange: (listener: (isOnline: boolean) => void) => () => void;
}
