import escapeHtml from 'escape-html';

import { renderPage } from '../standInServer.js';
import { OUTCOMES } from './testStore.js';

function formatState({ isPending, expiresAt, willRenew }, now) {
  if (isPending) return 'Awaiting payment';
  const date = new Date(expiresAt).toUTCString();
  if (expiresAt <= now) return `Ended ${date}`;
  return `${willRenew ? 'Renews' : 'Ends'} ${date}`;
}

function renderSubscription(subscription, now) {
  const accountId = escapeHtml(subscription.accountId);
  return `<article>
    <strong>${escapeHtml(subscription.offerId)}</strong> for account ${accountId}
    <p>${formatState(subscription, now)}</p>
    <form method="post" action="/manage">
      <input type="hidden" name="accountId" value="${accountId}">
      <button name="action" value="charge">${subscription.isPending ? 'Approve' : 'Renew now'}</button>
      <button name="action" value="cancel">Cancel renewal</button>
      <button name="action" value="expire">Expire now</button>
    </form></article>`;
}

export function renderStorePage({ subscriptions, nextOutcome }, now) {
  const latestByAccount = new Map(subscriptions.map((entry) => [entry.accountId, entry]));
  const options = OUTCOMES.map(
    (outcome) => `<option ${outcome === nextOutcome ? 'selected' : ''}>${outcome}</option>`
  );
  const outcomeForm = `<p>No money changes hands here.</p>
    <form method="post" action="/outcome">
      <label>Outcome of the next purchase <select name="outcome">${options.join('')}</select></label>
      <button>Set</button>
    </form>`;
  const cards = [...latestByAccount.values()]
    .reverse()
    .map((entry) => renderSubscription(entry, now));
  return renderPage('Test store', outcomeForm + cards.join(''));
}
