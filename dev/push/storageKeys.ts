export const TOKEN_KEY = 'dev/push/token';
/** Holds a `PushTarget` as JSON. The next launch acts as if a tap on that push had caused it. */
export const LAUNCH_TARGET_KEY = 'dev/push/launchTarget';
