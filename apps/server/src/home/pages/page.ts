import type { AccountFieldProblem } from '@carb-diary/core/forms/account-forms';
import { LANGUAGES, type Language } from '@carb-diary/core/text/language';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { html } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ValidationError, type Schema } from 'yup';
import { SCRIPT_PATH, STYLE_PATH } from './page-assets';
import { WORDS, type Words } from './words';

type Html = ReturnType<typeof html>;
type FieldName = 'email' | 'displayName' | 'password';
type Problems = Partial<Record<FieldName, AccountFieldProblem>>;

/** What was typed in a form, to show it again, and what is wrong with it. */
export interface FormState {
  typed: Partial<Record<FieldName, string>>;
  problems?: Problems;
}

interface PageContent {
  title: string;
  intro?: string;
  alert?: string;
  parts?: Html[];
  status?: ContentfulStatusCode;
}

export function browserLanguage(c: Context): Language {
  return accepts(c, {
    header: 'Accept-Language',
    supports: [...LANGUAGES],
    default: 'en',
    match: (wanted, { supports }) =>
      wanted.map(({ type }) => type.slice(0, 2).toLowerCase()).find((code) => supports.includes(code)) ??
      'en',
  }) as Language;
}

export function tokenOf(c: Context): string {
  return c.req.query('token') ?? '';
}

/** A posted form. It has `values` only when it has no problem. */
export async function readForm<T>(c: Context, schema: Schema<T>): Promise<FormState & { values?: T }> {
  const posted = new URLSearchParams(await c.req.text());
  const typed = Object.fromEntries(
    ['email', 'displayName', 'password'].map((name) => [name, posted.get(name) ?? '']),
  );
  try {
    return { typed, values: schema.validateSync(typed, { abortEarly: false, stripUnknown: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { typed, problems: Object.fromEntries(error.inner.map(({ path, message }) => [path, message])) };
  }
}

/** One hosted page, in one language. Every value goes through `html`, which escapes it. */
export class Page {
  readonly words: Words;

  constructor(
    private readonly c: Context,
    private readonly language: Language = browserLanguage(c),
    private readonly state: FormState = { typed: {} },
  ) {
    this.words = WORDS[language];
  }

  show({
    title,
    intro,
    alert,
    parts = [],
    status = this.state.problems ? 400 : 200,
  }: PageContent): Promise<Response> {
    const page = html`<!doctype html>
      <html lang="${this.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <title>${title} · Carb Diary</title>
          <link rel="icon" href="data:," />
          <link rel="stylesheet" href="${STYLE_PATH}" />
          <script defer src="${SCRIPT_PATH}"></script>
        </head>
        <body>
          <main>
            <header>
              <p class="brand">Carb Diary</p>
              <h1>${title}</h1>
              ${intro && html`<p class="intro">${intro}</p>`}
            </header>
            ${alert && html`<p class="alert" role="alert">${alert}</p>`} ${parts}
          </main>
        </body>
      </html>`;
    return Promise.resolve(this.c.html(page, status, { 'Cache-Control': 'no-store' }));
  }

  /** Posts to the page's own address. */
  form(action: string, ...fields: Html[]): Html {
    return html`<form method="post" novalidate>${fields}<button class="button">${action}</button></form>`;
  }

  link(label: string, href: string, look: 'link' | 'button' = 'link'): Html {
    return html`<a class="${look}" href="${href}">${label}</a>`;
  }

  nameField(): Html {
    return this.field('displayName', this.words.displayName, html`autocomplete="name" autofocus`);
  }

  emailField({ fixed = false } = {}): Html {
    const attributes = html`type="email" autocomplete="username" autocapitalize="none"
    ${fixed ? 'readonly' : ''}`;
    return this.field('email', this.words.email, attributes);
  }

  passwordField(kind: 'current' | 'new', label = this.words.password): Html {
    const attributes = html`type="password" autocomplete="${kind}-password" autocapitalize="none"
    spellcheck="false" autofocus`;
    return html`${this.field('password', label, attributes, kind === 'new' ? this.words.passwordHint : undefined)}
      <label class="reveal" hidden><input type="checkbox" />${this.words.showPassword}</label>`;
  }

  private field(name: FieldName, label: string, attributes: Html, hint?: string): Html {
    const problem = this.state.problems?.[name];
    const note = problem ? this.words[problem] : hint;
    return html`<div class="field">
      <label for="${name}">${label}</label>
      <input
        id="${name}"
        name="${name}"
        value="${name === 'password' ? '' : this.state.typed[name]}"
        required
        aria-invalid="${String(problem !== undefined)}"
        ${note && html`aria-describedby="${name}-note"`}
        ${attributes}
      />
      ${note && html`<p id="${name}-note" class="${problem ? 'problem' : 'hint'}">${note}</p>`}
    </div>`;
  }
}
