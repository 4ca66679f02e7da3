/** The photo library needs none: the system's picker returns only what the member selects. */
export type PermissionKind = 'camera' | 'microphone' | 'calendar' | 'notifications';

/** `undetermined` means that a request would show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one, and returns the status after it. */
  request: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
