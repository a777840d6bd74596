import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

/** Keeps its children above the keyboard. */
export const KeyboardSafeView = viewProps => {
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () =>
        setIsKeyboardVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Edge to edge, Android reports a hidden keyboard as covering the height of the system bars.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isEnabled}
      {...viewProps}
    />
  );
};
