import Constants from 'expo-constants';

/** Differs between any two releases of the app. */
export const RELEASE = Constants.expoConfig?.version;
