import type { PermissionResponse } from 'expo';
import { getCalendarPermissionsAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import type { PermissionKind, PermissionService } from '../../media/PermissionService';

type PermissionMethods = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const METHODS_BY_KIND: Record<PermissionKind, PermissionMethods> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  calendar: { get: getCalendarPermissionsAsync, request: requestCalendarPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export const devicePermissionService: PermissionService = {
  async getStatus(kind) {
    const { granted, canAskAgain } = await METHODS_BY_KIND[kind].get();
    if (granted) return 'granted';
    // Android reports the status of notifications as denied even before the first prompt.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  request: async (kind) => ((await METHODS_BY_KIND[kind].request()).granted ? 'granted' : 'denied'),
  openSettings: () => Linking.openSettings(),
};
