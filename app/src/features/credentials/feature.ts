import type { Feature } from '@/navigation/feature';

import { useUrgentCount } from './hooks/useCredentials';
import { AddCredentialScreen } from './screens/AddCredentialScreen';
import { CredentialScreen } from './screens/CredentialScreen';
import { CredentialsScreen } from './screens/CredentialsScreen';
import { EditCredentialScreen } from './screens/EditCredentialScreen';
import { RenewCredentialScreen } from './screens/RenewCredentialScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    AddCredential: undefined;
    Credential: { id: string };
    EditCredential: { id: string };
    RenewCredential: { id: string };
  }
}

const FORM = { role: 'candidate', form: true } as const;

export const credentials: Feature = {
  tabs: { Credentials: { component: CredentialsScreen, useBadge: useUrgentCount } },
  screens: {
    Credential: { component: CredentialScreen, path: 'credentials/:id', role: 'candidate' },
    AddCredential: { component: AddCredentialScreen, path: 'credentials/new', ...FORM },
    EditCredential: { component: EditCredentialScreen, path: 'credentials/:id/edit', ...FORM },
    RenewCredential: { component: RenewCredentialScreen, path: 'credentials/:id/renew', ...FORM },
  },
};
