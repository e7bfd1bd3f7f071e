import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

export const STYLE_PATH = '/auth/page.css';
export const SCRIPT_PATH = '/auth/page.js';

/** The app's own font files, so that a browser fetches them once for both. */
function fontFaces(webRoot: string): string[] {
  return readdirSync(webRoot, { recursive: true, encoding: 'utf8' }).flatMap((file) => {
    const weight = /Figtree\D(\d{3})[\w.]*\.(ttf|woff2)$/.exec(file)?.[1];
    const url = `/${file.replaceAll(sep, '/')}`;
    return weight
      ? `@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: url("${url}"); }`
      : [];
  });
}

/** The values are those of LOOK.md. */
export function pageStyle(webRoot: string | undefined): string {
  return `${webRoot ? fontFaces(webRoot).join('\n') : ''}
:root {
  color-scheme: light dark;
  --ground: #f7f3ec; --surface: #fffdfa; --sunken: #ede6da; --border: #958a7b; --text: #26211b;
  --muted: #655c51; --accent: #0b6b63; --on-accent: #fff; --danger: #b3261e; --danger-wash: #fae3df;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #171411; --surface: #231f1a; --sunken: #302a23; --border: #7d7365; --text: #f4eee4;
    --muted: #b5ab9c; --accent: #6fd3c4; --on-accent: #171411; --danger: #ffa399; --danger-wash: #40201c;
  }
}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 500 1.0625rem/1.4 Figtree, system-ui, sans-serif;
}
main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
main { max-width: 440px; margin: 0 auto; padding: clamp(24px, 8vh, 96px) 16px 32px; }
header { display: grid; gap: 8px; margin-bottom: 8px; }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.15; }
.brand { color: var(--accent); font-weight: 800; }
.intro, .hint { color: var(--muted); }
.hint, .problem, .field label, .reveal { font-size: 0.9375rem; }
.problem { color: var(--danger); }
.alert, code { padding: 12px 16px; border-radius: 12px; }
.alert { background: var(--danger-wash); color: var(--danger); }
code { background: var(--sunken); font-size: 0.9375rem; }
.field { display: grid; gap: 4px; }
.field label { font-weight: 600; }
.field input {
  width: 100%; min-height: 48px; padding: 8px 12px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--surface); color: inherit; font: inherit;
}
.field input[readonly] { background: var(--sunken); border-color: transparent; }
.field input[aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
.reveal { display: flex; align-items: center; gap: 12px; min-height: 44px; margin: -8px 0; }
.reveal input { flex: none; width: 24px; height: 24px; accent-color: var(--accent); }
.button, .link {
  display: grid; place-items: center; padding: 8px 16px; border: 0; border-radius: 18px; cursor: pointer;
  font: inherit; font-weight: 600; text-align: center; text-decoration: none;
}
.button { min-height: 52px; background: var(--accent); color: var(--on-accent); }
.link { min-height: 44px; color: var(--accent); }
.button:active, .link:active { opacity: 0.6; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.field input:focus-visible { outline-offset: -1px; }
`;
}

/** The pages work without it. */
export const PAGE_SCRIPT = `
const reveal = document.querySelector('.reveal');
if (reveal) {
  reveal.hidden = false;
  reveal.addEventListener('change', ({ target }) => {
    document.getElementById('password').type = target.checked ? 'text' : 'password';
  });
}
// A second tap would cancel the first, whose one-time link is already spent.
let sent = false;
addEventListener('pageshow', () => (sent = false));
addEventListener('submit', (event) => {
  if (sent) event.preventDefault();
  sent = true;
  setTimeout(() => (sent = false), 5000);
});
`;
