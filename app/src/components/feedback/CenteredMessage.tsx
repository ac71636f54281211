import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/tokens';

export const CenteredMessage = ({ title, message }: { title: string; message?: string }) => (
  <>
    <Text heading={2} variant="h4" center>
      {title}
    </Text>
    {message ? (
      <Text color={colors.secondary} center>
        {message}
      </Text>
    ) : null}
  </>
);
