import { stateName } from '@hjs/domain/catalog/states';
import { CREDENTIAL_STATUS_LABELS, CREDENTIAL_STATUS_TONES } from '@hjs/domain/format/credential';
import { formatDate } from '@hjs/domain/format/dates';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import type { FileType } from '@hjs/domain/schemas/file';
import type { CredentialRow } from '../../db/tables/credentials';
import { html } from '../../http/html';
import type { Page } from '../../http/page';

interface SharedCredential extends Pick<
  CredentialRow,
  'name' | 'issuer' | 'state' | 'number' | 'expiresOn'
> {
  file: { url: string; mime: FileType } | null;
}

const STATUS_SIGNS = { expired: '✕', expiring: '!', valid: '✓' };

const fact = (label: string, value: string | null) =>
  Boolean(value) &&
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

function attachment({ name, file }: SharedCredential) {
  if (!file) return null;
  const { url, mime } = file;
  return mime === 'application/pdf'
    ? html`<a class="button" href="${url}" aria-label="Open the PDF of ${name}">Open the PDF</a>`
    : html`<a href="${url}"><img src="${url}" alt="Photo of ${name}" /></a>`;
}

function card(credential: SharedCredential, today: string) {
  const { name, issuer, state, number, expiresOn } = credential;
  const status = credentialStatus(expiresOn, today);
  const facts = [
    fact('Number', number),
    fact(status === 'expired' ? 'Expired on' : 'Expires on', formatDate(expiresOn)),
    fact('Issuer', issuer),
    fact('State', state && stateName(state)),
  ];
  return html`<article class="card">
    <div class="row">
      <h2>${name}</h2>
      <span class="badge ${CREDENTIAL_STATUS_TONES[status]}">
        <span aria-hidden="true">${STATUS_SIGNS[status]}</span> ${CREDENTIAL_STATUS_LABELS[status]}
      </span>
    </div>
    <dl>${facts}</dl>
    ${attachment(credential)}
  </article>`;
}

export const credentialsPage = (
  holder: string | undefined,
  credentials: SharedCredential[],
  today: string,
): Page => ({
  title: 'Shared credentials',
  heading: holder === undefined ? 'Shared credentials' : `Credentials of ${holder}`,
  content: html`<p class="note blue">
      These details are self-reported by their holder. Confirm them with each issuer.
    </p>
    ${credentials.map((credential) => card(credential, today))}
    <p class="caption">As of ${formatDate(today)}. The holder can end this link at any time.</p>`,
});

export const INACTIVE_PAGE: Page = {
  title: 'Shared credentials',
  heading: 'Shared credentials',
  content: html`<section class="card">
    <h2>This link is no longer active.</h2>
    <p>Ask the person who sent it for a new one.</p>
  </section>`,
};
