import { Platform } from 'react-native';

// AVSpeechUtterance takes a rate between 0 and 1. It is linear on each side of 0.5, which is
// normal speed, and reaches about four times normal speed at 1.
const IOS_NORMAL_RATE = 0.5;
const IOS_MAX_SPEED_MULTIPLE = 4;

/**
 * @param {number} rate A multiple of normal speed, from 0.5 to 2.
 * @returns {number} The same speed on the scale of the platform's speech engine.
 */
export function getNativeRate(rate) {
  if (Platform.OS === 'android') {
    return rate;
  }
  if (rate <= 1) {
    return rate * IOS_NORMAL_RATE;
  }
  const fractionAboveNormal = (rate - 1) / (IOS_MAX_SPEED_MULTIPLE - 1);
  return IOS_NORMAL_RATE + fractionAboveNormal * (1 - IOS_NORMAL_RATE);
}
