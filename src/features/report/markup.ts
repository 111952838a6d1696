/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | number | false | undefined | readonly Content[];

const ENTITIES: Readonly<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function toSource(content: Content): string {
  if (content === false || content === undefined) return "";
  if (typeof content === "number") return String(Math.round(content * 100) / 100);
  if (typeof content === "string") {
    return content.replaceAll(/[&<>"']/g, (character) => ENTITIES[character] ?? "");
  }
  return "source" in content ? content.source : content.map(toSource).join("");
}

/** A template tag that escapes every interpolated string and rounds numbers to two decimals. */
export function markup(literals: TemplateStringsArray, ...contents: readonly Content[]): Markup {
  return { source: literals.map((literal, index) => literal + toSource(contents[index])).join("") };
}
