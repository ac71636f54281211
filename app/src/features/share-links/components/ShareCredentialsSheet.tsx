import { credentialTitle, formatExpiry } from '@hjs/domain/format/credential';
import { countOf } from '@hjs/domain/format/words';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCredentials } from '@/api/credentials';
import { useCreateShareLink } from '@/api/share-links';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { QueryView } from '@/components/feedback/QueryView';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { colors } from '@/theme/tokens';

const NO_EXPIRY = 0;
const LIFETIMES = [
  { value: NO_EXPIRY, label: 'Never' },
  { value: 1, label: 'In 1 day' },
  { value: 7, label: 'In 7 days' },
  { value: 30, label: 'In 30 days' },
];

const lifetimeOf = (days: number) => ({
  days,
  expiresAt: days === NO_EXPIRY ? undefined : new Date(Date.now() + days * DAY_MS).toISOString(),
});

interface ShareCredentialsSheetProps {
  open: boolean;
  onClose: () => void;
  /** The sheet closes once this is done: iOS opens no share sheet over one that is closing. */
  onCreated: (url: string) => unknown;
  initialIds?: string[];
  submitLabel?: string;
}

/** Chooses credentials and an expiry, and creates their link. */
export function ShareCredentialsSheet({ open, ...props }: ShareCredentialsSheetProps) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: Omit<ShareCredentialsSheetProps, 'open'>) {
  const { onClose, onCreated, initialIds = [], submitLabel = 'Create link' } = props;
  const navigation = useNavigation();
  const today = useToday();
  const wallet = useCredentials();
  const [credentialIds, setCredentialIds] = useState(initialIds);
  // Fixed when chosen, so that a second try is the same request as the first.
  const [{ days, expiresAt }, setLifetime] = useState(() => lifetimeOf(NO_EXPIRY));
  const create = useCreateShareLink();

  const submit = useMutation({
    mutationFn: async () => {
      const link = await create.mutateAsync({ credentialIds, expiresAt });
      await onCreated(link.url);
    },
    onSuccess: onClose,
  });
  const addCredential = () => {
    onClose();
    navigation.navigate('AddCredential');
  };

  const options = (wallet.data ?? []).map((credential) => ({
    value: credential.id,
    label: credentialTitle(credential),
    detail: formatExpiry(credential.expiresOn, today) + (credential.fileId ? ' · with file' : ''),
  }));
  const hasAll = credentialIds.length === options.length;
  const lasts =
    days === NO_EXPIRY
      ? 'until you revoke it'
      : `for ${countOf(days, 'day')} or until you revoke it`;
  // Pinned, so that it is beside the button however long the wallet is.
  const footer = options.length > 0 && (
    <>
      <Text variant="caption" color={colors.secondary}>
        {`Anyone with the link sees your name, and these credentials with their full numbers and files, ${lasts}.`}
      </Text>
      <ErrorBanner error={submit.error} />
      <Button
        label={submitLabel}
        size="large"
        disabled={credentialIds.length === 0}
        loading={submit.isPending}
        onPress={() => submit.mutate()}
      />
    </>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title="Share credentials"
      subtitle="Choose what the link shows"
      footer={footer}
    >
      <QueryView query={wallet}>
        {() =>
          options.length === 0 ? (
            <EmptyState
              icon="ribbon-outline"
              title="Nothing to share yet"
              action={{ label: 'Add a credential', onPress: addCredential }}
            />
          ) : (
            <>
              <ChipGroup
                label="Link expires"
                options={LIFETIMES}
                value={days}
                onChange={(chosen) => setLifetime(lifetimeOf(chosen))}
              />
              <OptionList<string>
                multiple
                label="Credentials"
                options={options}
                value={credentialIds}
                onChange={setCredentialIds}
              />
              {options.length > 2 && (
                <Button
                  label={hasAll ? 'Select none' : 'Select all'}
                  variant="plain"
                  size="small"
                  onPress={() => setCredentialIds(hasAll ? [] : options.map(({ value }) => value))}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
