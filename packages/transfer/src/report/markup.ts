import { escape } from 'html-escaper';

/** HTML that is safe to place in a page. Only the `markup` tag makes it. */
export interface Markup {
  readonly html: string;
}

type Content = Markup | string | number | false | null | readonly Content[];

function render(content: Content): string {
  if (content === false || content === null) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'html' in content ? content.html : content.map(render).join('');
}

/** Escapes every value put in it, so that users' text stays text without anyone remembering to. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: parts.map((part, index) => part + render(contents[index] ?? null)).join('') };
}
