import { Linking } from 'react-native';

/** A comma makes the phone pause before an extension. */
export const dial = (phone: string) => Linking.openURL(`tel:${phone.replace(/x/i, ',').replace(/[^\d+,]/g, '')}`);
