import { Hono } from "hono";
import { html } from "hono/html";
import type { Email } from "postal-mime";

const MOST_SHOWN = 100;

function withLinks(text: string): unknown[] {
  return text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 === 1 ? html`<a href="${part}">${part}</a>` : part));
}

function mailView(mail: Email, index: number): unknown {
  return html`<details ${index === 0 ? "open" : ""}>
    <summary><b>${mail.subject}</b> to ${mail.to?.[0]?.address}</summary>
    <pre>${withLinks(mail.text ?? "")}</pre>
  </details>`;
}

export function createMailboxPages(received: Email[]): Hono {
  return new Hono()
    .get("/messages", (http) => http.json(received))
    .get("/", (http) =>
      http.html(
        html`<!doctype html>
          <html lang="en">
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <meta name="color-scheme" content="light dark" />
            <title>Dev mailbox</title>
            <style>
              body {
                font: 15px/1.5 system-ui;
                max-width: 44rem;
                margin: auto;
                padding: 1rem;
              }
              details {
                border-top: 1px solid #8884;
                padding: 0.7rem 0;
              }
              pre {
                font: inherit;
                white-space: pre-wrap;
                overflow-wrap: anywhere;
              }
            </style>
            <h1>Dev mailbox</h1>
            <p>What the server has sent since it started, newest first. Reload to see new mail.</p>
            ${received.slice(-MOST_SHOWN).reverse().map(mailView)}
          </html>`,
      ),
    );
}
