import { NATIVE_REDIRECT_URI } from '@sugarhouse/core/accounts/oauth';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Where the sign-in page returns to. */
export const REDIRECT_URI: string = NATIVE_REDIRECT_URI;

export const DEVICE_NAME: string =
  Constants.deviceName || (Platform.OS === 'ios' ? 'iPhone' : 'Android phone');
