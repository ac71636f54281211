import type { Feature } from '@/navigation/feature';

import { TrackerSync } from './components/TrackerSync';
import { ApplicationScreen } from './screens/ApplicationScreen';
import { EditExternalScreen, NewExternalScreen } from './screens/ExternalScreens';
import { NotesScreen } from './screens/NotesScreen';
import { TrackerScreen } from './screens/TrackerScreen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    Application: { id: string };
    ApplicationNotes: { id: string };
    NewExternal: undefined;
    EditExternal: { id: string };
  }
}

const form = { role: 'candidate', form: true } as const;

export const applications: Feature = {
  tabs: { Tracker: { component: TrackerScreen } },
  screens: {
    Application: { component: ApplicationScreen, path: 'applications/:id', role: 'candidate' },
    ApplicationNotes: { ...form, component: NotesScreen, path: 'applications/:id/notes' },
    NewExternal: { ...form, component: NewExternalScreen, path: 'applications/new' },
    EditExternal: { ...form, component: EditExternalScreen, path: 'applications/:id/edit' },
  },
  effects: [{ component: TrackerSync }],
};
