import { usePlatformSignIn } from '@/api/auth';
import { useMeta } from '@/api/meta';
import { ErrorBanner } from '@/components/feedback/ErrorBanner';
import { Button } from '@/components/ui/Button';

/** One button for each issuer that the operator has configured, so often none. */
export function PlatformButtons() {
  const issuers = useMeta().data?.platformSignIn ?? [];
  const { mutate, isPending, variables, error } = usePlatformSignIn();
  return (
    <>
      <ErrorBanner error={error} />
      {issuers.map((one) => (
        <Button
          key={one.issuer}
          label={`Continue with ${one.name}`}
          variant="secondary"
          size="large"
          loading={isPending && variables.issuer === one.issuer}
          disabled={isPending && variables.issuer !== one.issuer}
          onPress={() => mutate(one)}
        />
      ))}
    </>
  );
}
