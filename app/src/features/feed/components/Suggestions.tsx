import type { Suggestion } from '@hjs/domain/schemas/feed';

import { useSuggestions } from '@/api/feed';
import { useProfile, useUpdateProfile } from '@/api/profile';
import { toast } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** Changes of preferences that would add jobs, each made with one tap. Mounted for a thin brief. */
export function Suggestions() {
  const { shifts, specialties, travelPref, maxCommuteMiles } = useProfile();
  const { data, isFetching, isError } = useSuggestions();
  const { mutateAsync: update, isPending } = useUpdateProfile();
  // A suggestion carries whole lists, so one made for earlier preferences would undo a change.
  if (!data?.items.length || isError) return null;

  const undo = () =>
    void update({ shifts, specialties, travelPref, maxCommuteMiles }).catch(toast.error);
  const accept = ({ changes }: Suggestion) =>
    void update(changes).then(
      () => toast.success('Preferences updated.', { label: 'Undo', onPress: undo }),
      toast.error,
    );

  return (
    <Card>
      <Text heading={2} variant="title">
        Ways to see more jobs
      </Text>
      {data.items.map((suggestion) => (
        <Button
          key={suggestion.label}
          label={`${suggestion.label}: ${suggestion.count} more`}
          icon="add"
          variant="secondary"
          disabled={isPending || isFetching}
          onPress={() => accept(suggestion)}
        />
      ))}
    </Card>
  );
}
