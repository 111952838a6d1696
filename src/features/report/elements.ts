import type { BadgeProps } from "@/ui/badge";

import { type Content, type Markup, markup } from "./markup";

export interface TableColumn {
  readonly title?: string;
  /** In CSS pixels. Columns without it share the remaining width. */
  readonly width?: number;
  readonly isNumeric?: boolean;
}

interface BarPart {
  readonly ratio: number;
  readonly color: string;
}

export function joinTexts(texts: readonly (string | false | undefined)[]): string {
  return texts.filter(Boolean).join(" · ");
}

export function renderCard(title: string, detail: string, body: Content): Markup {
  return markup`<section class="card">
    <div class="card-header"><h2>${title}</h2><p class="secondary truncated">${detail}</p></div>
    <div class="card-body">${body}</div>
  </section>`;
}

export function renderBadge(badge: BadgeProps | undefined): Content {
  return badge && markup`<span class="badge ${badge.tone ?? "neutral"}">${badge.label}</span>`;
}

export function renderEmptyText(text: string): Markup {
  return markup`<p class="secondary empty">${text}</p>`;
}

/** Both lines are truncated, so that the height of a row does not depend on what users typed. */
export function renderTwoLines(first: Content, second: Content): Markup {
  return markup`<p class="truncated medium">${first}</p><p class="truncated detail">${second}</p>`;
}

/** `parts` follow each other from `offsetRatio` on. */
export function renderBar(parts: readonly BarPart[], offsetRatio = 0): Markup {
  const fills = parts.map(
    ({ ratio, color }) => markup`<i style="width:${ratio * 100}%;background:${color}"></i>`,
  );
  return markup`<div class="bar"><i style="width:${offsetRatio * 100}%"></i>${fills}</div>`;
}

export function renderTable(
  columns: readonly TableColumn[],
  rows: readonly (readonly Content[])[],
): Markup {
  const getClassName = (index: number): string => (columns[index]?.isNumeric ? "numeric" : "");
  const widths = columns.map(({ width }) =>
    width === undefined ? markup`<col>` : markup`<col style="width:${width}px">`,
  );
  const titles = columns.map(
    ({ title }, index) => markup`<th class="${getClassName(index)}">${title}</th>`,
  );
  const hasTitles = columns.some(({ title }) => title !== undefined);
  const renderCell = (cell: Content, index: number): Markup =>
    markup`<td class="${getClassName(index)}">${cell}</td>`;
  return markup`<table>
    <colgroup>${widths}</colgroup>
    ${hasTitles && markup`<thead><tr>${titles}</tr></thead>`}
    <tbody>${rows.map((cells) => markup`<tr>${cells.map(renderCell)}</tr>`)}</tbody>
  </table>`;
}
