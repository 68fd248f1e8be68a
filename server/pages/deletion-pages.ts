import escapeHtml from "escape-html";

import type { OperatorConfig } from "@/server/config/server-config";
import { CODE_LENGTH } from "@/shared/api/auth";

import { renderPage } from "./page-layout";

type FormState = { email: string; errorMessage?: string };

const SUBSCRIPTION_NOTICE_HTML = `
  <div class="card">
    <p><strong>Cancel your subscription in the store.</strong> Deleting your account doesn’t stop the billing for a plan.</p>
  </div>`;

function renderError(errorMessage: string | undefined): string {
  return errorMessage === undefined ? "" : `<p role="alert">${escapeHtml(errorMessage)}</p>`;
}

export function renderEmailForm(operator: OperatorConfig, { email, errorMessage }: FormState): string {
  const bodyHtml = `
    <p>Your calls, recordings, messages and progress will be removed within 30 days. We’ll email you a code first, to check
      that it’s you.</p>
    <form method="post" action="/delete-account/code">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">
      ${renderError(errorMessage)}
      <button>Send code</button>
    </form>
    ${SUBSCRIPTION_NOTICE_HTML}
    <p>Never signed in? In the app, open <strong>You</strong>, then <strong>Delete account</strong>.</p>`;
  return renderPage(operator, "Delete your account", bodyHtml);
}

export function renderCodeForm(operator: OperatorConfig, { email, errorMessage }: FormState): string {
  const bodyHtml = `
    <p>Enter the ${CODE_LENGTH}-digit code we sent to <strong>${escapeHtml(email)}</strong> to delete your account.
      This can’t be undone.</p>
    <form method="post" action="/delete-account">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      ${renderError(errorMessage)}
      <button class="destructive">Delete account</button>
    </form>
    <p><a href="/delete-account">Ask for a new code</a></p>`;
  return renderPage(operator, "Check your email", bodyHtml);
}

export function renderDeletionResult(operator: OperatorConfig, email: string): string {
  const bodyHtml = `
    <p><strong>${escapeHtml(email)}</strong> is signed out everywhere. Its calls, recordings, messages and progress will be
      removed within 30 days.</p>
    ${SUBSCRIPTION_NOTICE_HTML}`;
  return renderPage(operator, "Your account is deleted", bodyHtml);
}

export function renderUnknownAccountResult(operator: OperatorConfig, email: string): string {
  const bodyHtml = `
    <p>No Ouiallo account uses <strong>${escapeHtml(email)}</strong>.</p>
    <p><a href="/delete-account">Try another email</a></p>`;
  return renderPage(operator, "Nothing to delete", bodyHtml);
}
