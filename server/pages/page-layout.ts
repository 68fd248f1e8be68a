import escapeHtml from "escape-html";

import type { OperatorConfig } from "@/server/config/server-config";

import { PAGE_STYLES } from "./page-styles";

export function renderContactLink({ contactEmail }: OperatorConfig): string {
  return `<a href="mailto:${escapeHtml(contactEmail)}">${escapeHtml(contactEmail)}</a>`;
}

export function renderPage(operator: OperatorConfig, title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${escapeHtml(title)} · Ouiallo</title>
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header>Ouiallo</header>
    <main>
      <h1>${escapeHtml(title)}</h1>
      ${bodyHtml}
    </main>
    <footer>
      <nav><a href="/privacy">Privacy</a><a href="/terms">Terms</a><a href="/delete-account">Delete account</a></nav>
      <p>Ouiallo is run by ${escapeHtml(operator.name)}.<br>${renderContactLink(operator)}</p>
    </footer>
  </body>
</html>`;
}
