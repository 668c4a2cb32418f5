import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// Firebase's React Native build exports this, but its shared types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

/** Keeps the user signed in across restarts: their tokens, never a password. */
export const signInPersistence: Persistence = getReactNativePersistence(
  createAsyncStorage('goline-sign-in'),
);
