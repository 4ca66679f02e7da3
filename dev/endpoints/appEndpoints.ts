import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import { getEndpoints } from './endpoints';

/** Resolved at run time, so that one bundle serves every stack. */
export const endpoints = getEndpoints(
  Platform.OS === 'web' ? window.location.host : z.string().parse(Constants.expoConfig?.hostUri),
);
