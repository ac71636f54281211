import { LIMITS } from '@hjs/domain/limits';
import { PRIVACY_PATH } from '@hjs/domain/links';
import { Router } from 'express';
import type { Context } from '../../context';
import { html } from '../../http/html';
import { sendPage } from '../../http/page';

const SECTIONS: Record<string, string[]> = {
  'What is stored': [
    'Your account: email address, time zone, a phone number if you give one, and your identity at a sign-in provider if you use one.',
    'Your profile: name, role, license states, specialties, shifts, travel and pay preferences, home city, experience and resume.',
    'Your credentials: licenses and certifications with their numbers, dates, notes and scans, your continuing-education courses, your share links and how often each was opened, and your calendar link.',
    'Your search: briefs, the jobs that you viewed, saved or hid, saved searches, applications with their notes and cover notes, and interviews.',
    'Your messages, invites, blocks and reports, your recent notifications, and a notification token for each device.',
    'If you use “Near me”, your position serves that search. It is kept only in a search that you save, or as the home city that you choose.',
    'For a recruiter: name, organization, email address, jobs, invites and messages.',
    'The app keeps a copy of some of this on your device until you sign out. It has no advertising and no trackers.',
  ],
  'Who sees it': [
    'Recruiters never see your email address, phone number, home city, private notes, interviews, courses, saved jobs or searches. Your resume and messages show whatever you wrote in them.',
    'When you apply, that job’s recruiter sees your name, role, license states, specialties and shifts, and what you chose to include: resume, experience, credentials and a cover note. Withdrawing ends their access to what you included.',
    'A recruiter whose invite you accept sees your name and your messages to them. Blocking a recruiter ends all their access.',
    'Anyone who has one of your share links sees your name and the credentials on it, and anyone who has your calendar link sees its events, until you revoke the link. What someone has already saved cannot be taken back.',
    'The operator of this service can read all that is stored. When you report a job or a conversation, they get your email address, your reason and the job’s title or the recruiter’s latest messages.',
    'Email and notifications pass through the providers that the operator has chosen.',
  ],
  'How to delete it': [
    'In the app, open Profile and choose “Delete account”. Without the app, sign in here in your browser and do the same.',
    'Your sessions, links, reminders and recruiters’ access end at once. Your records, files and messages are erased within 30 days. The operator’s backups hold a copy until they are replaced.',
    `An address that asks for a sign-in code is remembered for ${LIMITS.wrongGuessDays} days, in scrambled form, to stop guessing.`,
  ],
};

const card = (heading: string, paragraphs: string[]) =>
  html`<section class="card">
    <h2>${heading}</h2>
    ${paragraphs.map((text) => html`<p>${text}</p>`)}
  </section>`;

export const privacyPage = ({ settings }: Context) =>
  Router().get(PRIVACY_PATH, (_req, res) => {
    const contact = settings.operatorContact
      ? `For questions, or a copy of your data, contact the operator: ${settings.operatorContact}`
      : 'The operator of this service has not given a contact. Ask whoever gave you the app.';
    const sections = Object.entries({ ...SECTIONS, Contact: [contact] });
    const content = html`${sections.map((section) => card(...section))}
      <a class="button" href="/app/profile">Open your profile in the browser</a>`;
    sendPage(res, { title: 'Privacy', heading: 'Privacy', content });
  });
