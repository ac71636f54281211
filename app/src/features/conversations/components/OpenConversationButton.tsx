import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/ui/Button';

export function OpenConversationButton({
  id,
  ...button
}: { id: string } & Omit<ButtonProps, 'onPress'>) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="chatbubble-outline"
      onPress={() => navigation.navigate('Conversation', { id })}
      {...button}
    />
  );
}
