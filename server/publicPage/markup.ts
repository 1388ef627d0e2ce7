import escapeHtml from 'escape-html';

/** HTML source that is inserted as it is. Never construct it from a user's text. */
export class Markup {
  constructor(readonly source: string) {}
}

/** `false`, null and undefined render nothing, which allows conditional parts. */
type Content = Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content === false ? '' : escapeHtml(String(content ?? ''));
}

/** A template tag that escapes every value other than `Markup`, and drops its own indentation. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map(
    (literal, index) => literal.replace(/\s+/g, ' ') + serializeContent(values[index]),
  );
  return new Markup(parts.join(''));
}
