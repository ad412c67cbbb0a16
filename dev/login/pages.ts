import { LOGO_SVG } from "../authority-logo";
import { AUTHORITY_NAME } from "../settings";
import { ACCOUNTS } from "./accounts";

const STYLES = `
  :root { color-scheme: light dark; --page: #F3F5F9; --card: #FFFFFF; --border: #E5E7EB; --text: #111827;
    --secondary: #566070; --accent: #1D4ED8; --tint: #DBEAFE; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0B1220; --card: #1F2937; --border: #374151; --text: #F9FAFB;
      --secondary: #B4BBC6; --accent: #93C5FD; --tint: #243B5E; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 15px/1.35 system-ui, sans-serif; }
  header { display: flex; gap: 12px; align-items: center; justify-content: center; padding: 14px 16px;
    background: #0F2A5C; color: #FFFFFF; font-weight: 700; }
  header svg { width: 36px; height: 36px; }
  main { max-width: 440px; margin: 0 auto; padding: 24px 16px; }
  h1 { margin: 0; font-size: 22px; }
  p { margin: 4px 0 16px; color: var(--secondary); }
  form { overflow: hidden; border: 1px solid var(--border); border-radius: 12px; background: var(--card); }
  button { display: flex; gap: 12px; align-items: center; width: 100%; padding: 10px 16px; border: 0;
    background: none; color: inherit; font: inherit; text-align: left; cursor: pointer; }
  button + button { border-top: 1px solid var(--border); }
  button:hover, button:active { background: var(--page); }
  button:focus-visible { outline: 2px solid var(--accent); outline-offset: -2px; }
  .initials { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%;
    background: var(--tint); color: var(--accent); font-size: 14px; font-weight: 700; }
  .person { display: grid; flex: 1; }
  .person span, code { color: var(--secondary); font-size: 13px; }
  code { font-size: 11px; white-space: nowrap; }
`;

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · ${AUTHORITY_NAME}</title>
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
  <style>${STYLES}</style>
</head>
<body>
  <header>${LOGO_SVG}${AUTHORITY_NAME}</header>
  <main><h1>${title}</h1>${content}</main>
</body>
</html>`;
}

export function renderAccountPicker(): string {
  const buttons = Object.entries(ACCOUNTS).map(
    ([accountId, { name, role }]) => `
      <button name="account" value="${accountId}">
        <span class="initials" aria-hidden="true">${name.replace(/[^A-Z]/g, "")}</span>
        <span class="person"><strong>${name}</strong> <span>${role}</span></span>
        <code>${accountId}</code>
      </button>`,
  );
  return renderPage(
    "Choose an account",
    `<p>Sign in to Gantry with a test account. None needs a password.</p><form method="post">${buttons.join("")}</form>`,
  );
}

export function renderErrorPage(): string {
  return renderPage(
    "Sign-in did not work",
    "<p>Close this window and sign in again from the app. The reason is in the login service’s log.</p>",
  );
}
