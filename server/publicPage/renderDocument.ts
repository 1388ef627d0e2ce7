import { html, Markup } from './markup';

const NO_SCRIPT_RELOAD_INTERVAL_S = 15;

export interface PageContent {
  title: string;
  main: Markup;
  /** The source of the refresh script. A page without it never updates. */
  script?: string;
  /** Marks the page for a server error, on which the script shows no offline notice. */
  isOutage?: boolean;
}

export function renderMessage(heading: string, message: string): Markup {
  return html`
    <main data-region="message" class="message">
      <h1 dir="auto">${heading}</h1>
      <p>${message}</p>
    </main>
  `;
}

/** The script is inline, because a page whose script failed to load would never expire. */
function renderRefresh(script: string): Markup {
  return html`
    ${new Markup(`<script type="module">${script}</script>`)}
    <noscript><meta http-equiv="refresh" content="${NO_SCRIPT_RELOAD_INTERVAL_S}" /></noscript>
  `;
}

export function renderDocument(content: PageContent, assetPath: string): Markup {
  const { title, main, script, isOutage = false } = content;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title} · Riding Light</title>
        <link rel="icon" href="${assetPath}/mark.svg" />
        <link rel="stylesheet" href="${assetPath}/page.css" />
        ${script && renderRefresh(script)}
      </head>
      <body data-outage="${String(isOutage)}">
        <header>
          <img src="${assetPath}/mark.svg" alt="" width="36" height="36" />
          <p><b>Riding Light</b> Anchor watch</p>
        </header>
        <p id="offline-notice" role="alert" hidden>
          This page can’t update just now. It keeps trying.
        </p>
        <p id="announcement" role="status"></p>
        ${main}
        <footer>An anchor watch is an aid, not a replacement for good seamanship.</footer>
      </body>
    </html>`;
}
