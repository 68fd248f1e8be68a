import escapeHtml from "escape-html";

import type { ServerConfig } from "@/server/config/server-config";
import { FREE_CALL_LIMIT_SEC, PAID_CALL_LIMIT_SEC } from "@/shared/call-limits";
import { SECONDS_PER_MINUTE } from "@/shared/durations";

import { renderContactLink, renderPage } from "./page-layout";

export function renderTermsPage({ operator, limits }: ServerConfig): string {
  const bodyHtml = `
    <p>Your agreement with ${escapeHtml(operator.name)} when you use Ouiallo.</p>

    <h2>Your tutor is an AI</h2>
    <p>The tutors and the host are AI characters. They can make mistakes, in French too. They help you practice a
      language, and give no medical, legal or financial advice. Ouiallo can’t call real people or emergency services.</p>
    <p>Calls are recorded and processed by outside AI services, as the <a href="/privacy">privacy page</a> explains.</p>

    <h2>Plans</h2>
    <ul>
      <li><strong>Your first call is free,</strong> for up to ${FREE_CALL_LIMIT_SEC / SECONDS_PER_MINUTE} minutes. After it, calling and
        texting need a weekly or yearly plan.</li>
      <li><strong>A plan includes</strong> calls of up to ${PAID_CALL_LIMIT_SEC / SECONDS_PER_MINUTE} minutes, with at most
        ${limits.callMinutesPerDay} call minutes and ${limits.messagesPerDay} messages a day.</li>
      <li><strong>Your app store bills you</strong> the price shown before you buy, and handles refunds.</li>
      <li><strong>A plan renews automatically</strong> until you cancel it in the store. A free trial becomes a paid plan
        unless you cancel at least 24 hours before it ends.</li>
      <li><strong>When a plan ends,</strong> you keep your history and recordings.</li>
    </ul>

    <h2>What you send</h2>
    <p>Your words, recordings and photos stay yours. You allow us to store and process them to run Ouiallo for you.
      Don’t send anything unlawful, or anything about other people that you have no right to share. We can close an account
      that abuses the service.</p>

    <h2>Leaving</h2>
    <p>You can <a href="/delete-account">delete your account</a> at any time. That doesn’t cancel a subscription, so cancel
      it in the store too.</p>

    <h2>Availability</h2>
    <p>Ouiallo depends on your connection and on outside services, so a call can fail or be missed. Nothing here limits
      the rights that consumer law gives you.</p>
    <p>Questions? Write to ${renderContactLink(operator)}.</p>`;
  return renderPage(operator, "Terms of use", bodyHtml);
}
