import { html } from "hono/html";

interface Link {
  label: string;
  url: string;
}

export interface Mail {
  to: string;
  subject: string;
  paragraphs: string[];
  /** Shown large, to be typed on another device. */
  code?: string;
  action?: Link;
  footnote?: string;
  /** `url` is a page for people; `oneClickUrl` takes a mail program's POST (RFC 8058). */
  unsubscribe?: Link & { oneClickUrl: string };
}

export function asPlainText({ paragraphs, code, action, footnote, unsubscribe }: Mail): string {
  const spelledOut = (link?: Link): string | undefined => link && `${link.label}:\n${link.url}`;
  return [...paragraphs, code, spelledOut(action), footnote, spelledOut(unsubscribe)]
    .filter(Boolean)
    .join("\n\n");
}

const STYLES = {
  page: "font-family:Helvetica,Arial,sans-serif;font-size:16px;line-height:1.5;max-width:480px;margin:auto;padding:18px",
  brand: "font-size:20px;font-weight:700;color:rgb(35,122,54)",
  code: "font-size:32px;font-weight:700;letter-spacing:6px",
  button:
    "display:inline-block;padding:13px 22px;border-radius:9px;background:rgb(35,122,54);color:white;font-weight:600;text-decoration:none",
  quiet: "font-size:13px;color:dimgray",
};

export async function asHtml({
  paragraphs,
  code,
  action,
  footnote,
  unsubscribe,
}: Mail): Promise<string> {
  const page = await html`<div style="${STYLES.page}">
    <p style="${STYLES.brand}">Fantamates</p>
    ${paragraphs.map((text) => html`<p>${text}</p>`)}
    ${code && html`<p style="${STYLES.code}">${code}</p>`}
    ${action && html`<p><a style="${STYLES.button}" href="${action.url}">${action.label}</a></p>`}
    ${footnote && html`<p style="${STYLES.quiet}">${footnote}</p>`}
    ${unsubscribe && html`<a style="${STYLES.quiet}" href="${unsubscribe.url}">${unsubscribe.label}</a>`}
  </div>`;
  return page.toString();
}
