import { Linking } from 'react-native';
import { latinDigits } from '../../domain/values/digits.js';

// Master lists often hold several numbers in one cell; the first is dialled.
export async function dial(phone) {
  const [number] = latinDigits(phone).match(/\+?\d[\d\s().-]*/) ?? [];
  if (!number) {
    throw new Error(`"${phone}" is not a phone number.`);
  }
  await Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(cause =>
    Promise.reject(new Error('This device cannot make calls.', { cause })),
  );
}
