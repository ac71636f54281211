import { accountApi } from '@hjs/domain/api/account';
import { authApi } from '@hjs/domain/api/auth';
import { citiesApi } from '@hjs/domain/api/cities';
import { metaApi, openApiDocument } from '@hjs/domain/api/meta';
import { moderationApi } from '@hjs/domain/api/moderation';
import { notificationsApi } from '@hjs/domain/api/notifications';
import { experiencesApi, profileApi } from '@hjs/domain/api/profile';
import { uniqueEmail } from '../test-server';
import { deleting, plain, sample } from './sample';
import { createdId } from './world';

export const accountSamples = [
  plain(metaApi.health),
  plain(metaApi.get),
  plain(openApiDocument),
  sample(citiesApi.search, () => ({ query: { q: 'portland, or' } })),
  sample(citiesApi.nearest, (w) => ({ as: w.candidate, query: { lat: 37.8, lng: -122.27 } })),

  sample(authApi.requestCode, () => ({ body: { email: uniqueEmail() } })),
  sample(authApi.verify, async ({ server }) => {
    const email = uniqueEmail();
    await server.anonymous.post('/auth/code', { email }).expect(200);
    return { body: { email, code: server.codeFor(email) } };
  }),
  sample(authApi.platform, async ({ server }) => ({
    body: await server.issuer.proof({ email: uniqueEmail() }, server.clock.now()),
  })),
  sample(authApi.platformCode, async ({ server }) => ({
    body: await server.issuer.grant(server.ctx.settings.publicUrl, { email: uniqueEmail() }),
  })),
  sample(authApi.signOut, async (w) => ({ as: await w.server.sessionFor(w.candidate.email) }), {
    signsOut: true,
  }),

  sample(authApi.signOutOthers, async (w) => ({ as: await w.server.sessionFor(uniqueEmail()) }), {
    signsOut: true,
  }),

  plain(moderationApi.blocks),
  ...[moderationApi.block, moderationApi.unblock].map((endpoint) =>
    sample(endpoint, async (w) => ({
      as: w.candidate,
      params: { recruiterId: (await w.server.recruiter()).id },
    })),
  ),
  sample(moderationApi.report, (w) => ({
    as: w.candidate,
    body: { conversationId: w.conversationId, reason: w.marks.private },
  })),
  sample(moderationApi.report, (w) => ({
    as: w.candidate,
    body: { jobId: w.hiddenJobId, reason: w.marks.private },
  })),

  plain(accountApi.me),
  sample(accountApi.update, (w) => ({
    as: w.candidate,
    body: { timeZone: 'America/Los_Angeles', phone: w.phone },
  })),
  plain(accountApi.resumeSharing),
  sample(accountApi.remove, async (w) => ({ as: await w.server.candidate() }), { signsOut: true }),
  ...[profileApi.save, profileApi.update].map((endpoint) =>
    sample(endpoint, (w) => ({
      as: w.candidate,
      body: {
        ...w.inputs.profile,
        multistateFrom: null,
        resumeFileId: w.resumeFileId,
        visibility: { experience: true, credentials: true, resume: true },
        briefRules: {
          minPay: { hour: 20 },
          withinCommute: false,
          hiddenJobTypes: ['per_diem' as const],
          hiddenLevels: ['education' as const],
          hiddenEmployers: ['Elmsworth General'],
        },
      },
    })),
  ),

  plain(experiencesApi.list),
  sample(
    experiencesApi.create,
    (w) => ({ as: w.candidate, body: { ...w.inputs.position, endDate: w.today } }),
    deleting('/experiences'),
  ),
  sample(experiencesApi.update, (w) => ({
    as: w.candidate,
    params: { id: w.experienceId },
    body: { ...w.inputs.position, endDate: w.today },
  })),
  sample(experiencesApi.remove, async (w) => ({
    as: w.candidate,
    params: { id: await createdId(w.candidate, '/experiences', w.inputs.position) },
  })),

  sample(notificationsApi.registerDevice, async ({ server }) => ({
    as: await server.sessionFor(uniqueEmail()),
    body: { token: uniqueEmail('device'), platform: 'android' as const },
  })),
  sample(notificationsApi.inbox, (w) => ({ as: w.candidate, query: { token: w.deviceToken } })),
  sample(notificationsApi.confirm, (w) => ({
    as: w.candidate,
    body: { token: w.deviceToken, ids: [w.notificationId] },
  })),
  plain(notificationsApi.settings),
  sample(notificationsApi.updateSettings, (w) => ({
    as: w.candidate,
    body: { reminderHour: 8, email: true, kinds: { brief: true } },
  })),
];
