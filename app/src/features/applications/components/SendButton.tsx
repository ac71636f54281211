import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';

const DOUBLE_TAP_MS = 400;

type SendButtonProps = Pick<ButtonProps, 'loading' | 'disabled'> & { onSend: () => void };

/** It slides in right under Job Detail's Apply, so a double tap there must not reach it. */
export function SendButton({ onSend, ...state }: SendButtonProps) {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={!armed && styles.inert}>
      <Button label="Send application" size="large" onPress={onSend} {...state} />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
