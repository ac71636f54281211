import { JOB_FACT_LABELS } from '@hjs/domain/format/job-fit';
import { withoutRepeats } from '@hjs/domain/schemas/fields';
import type { Quote } from '@hjs/domain/schemas/job';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, space } from '@/theme/tokens';

/** Says which facts were read from the description, and shows the words that they came from. */
export function FactSources({ quotes }: { quotes: Quote[] }) {
  const [open, setOpen] = useState(false);
  if (quotes.length === 0) return null;
  const facts = withoutRepeats(quotes.map(({ fact }) => JOB_FACT_LABELS[fact].toLowerCase())).join(
    ', ',
  );
  const namesIn = (words: string) =>
    quotes.flatMap((one) => (one.words === words ? (one.name ?? JOB_FACT_LABELS[one.fact]) : []));

  return (
    <View style={styles.sources}>
      <Touchable
        aria-expanded={open}
        feedback="dim"
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Text variant="detail" color={colors.caption}>
          {`Read from the description: ${facts}. `}
          <Text variant="detail" color={colors.brand} style={styles.link}>
            {open ? 'Hide' : 'Show where'}
          </Text>
        </Text>
      </Touchable>
      {open &&
        withoutRepeats(quotes.map(({ words }) => words)).map((words) => (
          <View key={words} style={styles.quote}>
            <Text variant="pill">{withoutRepeats(namesIn(words)).join(', ')}</Text>
            <Text variant="detail" color={colors.secondary}>{`“${words}”`}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { width: '100%', gap: space.md },
  toggle: { minHeight: sizes.target, justifyContent: 'center', marginVertical: -space.sm },
  link: { textDecorationLine: 'underline' },
  quote: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.border },
});
