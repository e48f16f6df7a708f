import { maybeCompleteAuthSession } from 'expo-web-browser';

/** In a browser, sign-in ends by loading the app in its pop-up, which only has to hand the result back. */
export const isSignInPopUp = (): boolean => maybeCompleteAuthSession().type === 'success';
