import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

const FONT_PATH =
  require.resolve('@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2');

// The colours are the app's design tokens. Everything is inline, so the page contacts no other host.
const STYLES = `
  @font-face {
    font-family: 'Plus Jakarta Sans'; font-weight: 200 800;
    src: url(data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')});
  }
  :root {
    color-scheme: light dark;
    --background: #F7F8F7; --surface: #FFFFFF; --field: #EFF2F0; --border: #E2E7E4; --text: #15211D;
    --muted: #566660; --primary: #0B6B58; --danger: #B4232F; --danger-soft: #FDEBEC;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0E1412; --surface: #18211E; --field: #222D29; --border: #2B3833; --text: #EDF3F0;
      --muted: #9FB0A9; --primary: #5FD3B3; --danger: #FF9399; --danger-soft: #3D1A1D;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    max-width: 30rem; margin: auto; padding: 2rem 1.25rem; background: var(--background); color: var(--text);
    font: 500 1rem/1.5 'Plus Jakarta Sans', system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { display: flex; align-items: center; gap: .75rem; margin-bottom: 1.75rem; font-size: 1.25rem; font-weight: 800; }
  main, form, section { display: grid; gap: 1rem; }
  h1 { font-size: 1.625rem; font-weight: 800; line-height: 1.2; }
  p, dd { color: var(--muted); }
  dt, label { font-weight: 600; }
  dd + dt { margin-top: .75rem; padding-top: .75rem; border-top: 1px solid var(--border); }
  dl, form { padding: 1.25rem; border: 1px solid var(--border); border-radius: 1.25rem; background: var(--surface); }
  input {
    width: 100%; min-height: 3.25rem; margin-top: .375rem; padding: 0 1.125rem; border: 1px solid var(--border);
    border-radius: 1.625rem; background: var(--field); color: inherit; font: inherit; font-weight: 500;
  }
  button {
    min-height: 3.375rem; margin-top: .25rem; border: 0; border-radius: 1.75rem; background: #B4232F; color: #FFFFFF;
    font: inherit; font-weight: 700; cursor: pointer;
  }
  button:active { opacity: .8; }
  :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
  [role='alert'] { padding: .75rem 1rem; border-radius: 1rem; background: var(--danger-soft); color: var(--danger); }
`;

const LOGO = `
  <svg width="44" height="44" viewBox="0 0 96 96" aria-hidden="true">
    <linearGradient id="fill" x2="1" y2="1"><stop stop-color="#0B6B58"/><stop offset="1" stop-color="#0A7A87"/></linearGradient>
    <rect width="96" height="96" rx="24" fill="url(#fill)"/>
    <path d="M48 19 20 42v31a3 3 0 0 0 3 3h14V60a11 11 0 0 1 22 0v16h14a3 3 0 0 0 3-3V42z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>
    <circle cx="48" cy="37" r="4.5" fill="#F5B544"/>
  </svg>`;

/** Compiles a Handlebars template inside the branded layout. `title` and `content` are source code, never input. */
export function compilePage<Values>(title: string, content: string): (values: Values) => string {
  return Handlebars.compile<Values>(`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title} · Gatehouse</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>${LOGO}Gatehouse</header>
    <main><h1>${title}</h1>${content}</main>
  </body>
</html>`);
}
