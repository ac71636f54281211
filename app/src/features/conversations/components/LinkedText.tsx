import { tokenize } from 'linkifyjs';
import { Linking, Platform, StyleSheet } from 'react-native';

import { toast } from '@/components/feedback/toast';
import { Text } from '@/components/ui/Text';

// A browser gets a real link, which a keyboard can reach and which opens in a new tab.
const linkProps = (href: string): object =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : {
        onPress: () =>
          void Linking.openURL(href).catch(() => toast.error('That link did not open.')),
      };

/** Text whose web addresses can be tapped. Any other kind of link stays text. */
export function LinkedText({ text, color }: { text: string; color: string }) {
  return (
    <Text selectable color={color}>
      {tokenize(text).map((token, index) => {
        const href = token.toHref('https');
        if (token.t !== 'url' || !/^https?:\/\//i.test(href)) return token.toString();
        return (
          <Text key={index} role="link" color={color} style={styles.link} {...linkProps(href)}>
            {token.toString()}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
