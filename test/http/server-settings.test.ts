import { createMailer, withSafeDefaults } from "@fantamates/server/mail/mailer";
import { readSettings } from "@fantamates/server/settings";
import { expect, onTestFinished, test } from "vitest";

import { openMailbox } from "../support/mailbox";
import { testEnvironment } from "../support/server";
import { spawnServer } from "../support/server-process";

const good = testEnvironment("postgres://localhost/fantamates", "smtp://127.0.0.1");

test.each(["DATABASE_URL", "PUBLIC_URL", "SMTP_URL", "MAIL_FROM"])("%s is required", (name) => {
  expect(() => readSettings({ ...good, [name]: "" })).toThrow(`${name} is missing`);
});

test.each([
  ["DATABASE_URL", "mysql://localhost/x"],
  ["PORT", "80a"],
  ["PORT", "70000"],
  ["HOST", "http://localhost"],
  ["PUBLIC_URL", "club.example"],
  ["PUBLIC_URL", "https://club.example/app"],
  ["SMTP_URL", "localhost:25"],
  ["MAIL_FROM", "Fantamates"],
  ["OPERATOR_EMAIL", "the secretary"],
  ["TRUSTED_PROXIES", "-1"],
])("%s cannot be %s", (name, value) => {
  expect(() => readSettings({ ...good, [name]: value })).toThrow(`${name} must be`);
});

test("one proxy is trusted behind https, and none otherwise", () => {
  expect(readSettings(good).trustedProxies).toBe(1);
  expect(readSettings({ ...good, PUBLIC_URL: "http://localhost:3000/" })).toMatchObject({
    trustedProxies: 0,
    publicUrl: "http://localhost:3000",
  });
});

test("the operator is the server's host and sender, until the club names itself", () => {
  expect(readSettings(good).operator).toEqual({
    name: "fantamates.test",
    email: "team@fantamates.test",
  });
  const [name, email] = ["ASD Aurora", "secretary@aurora.example"];
  const named = readSettings({ ...good, OPERATOR_NAME: name, OPERATOR_EMAIL: email });
  expect(named.operator).toEqual({ name, email });
});

test("a bad setting stops the start, by name", async () => {
  await expect(spawnServer({ ...good, SMTP_URL: "" })).rejects.toThrow(
    /code 1.*SMTP_URL is missing/s,
  );
});

test("a subject cannot add a header, and a server that must offer TLS gets nothing without it", async () => {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const mail = {
    to: "anna@example.com",
    subject: "Hi\r\nBcc: eve@example.com",
    paragraphs: ["Ciao"],
  };
  const sendBy = (smtpUrl: string) =>
    createMailer({ smtpUrl, mailFrom: good.MAIL_FROM }).send(mail);

  await expect(sendBy(`${mailbox.url}?requireTLS=true`)).rejects.toThrow(/TLS/);
  await sendBy(mailbox.url);

  expect(mailbox.allTo(mail.to).map(({ subject, bcc }) => [subject, bcc])).toEqual([
    ["Hi Bcc: eve@example.com", undefined],
  ]);
});

test.each([
  ["smtp://mail.example.com:587", "true"],
  ["smtp://localhost.example.com", "true"],
  ["smtp://localhost", "false"],
  ["smtp://mail.example.com?requireTLS=false", "false"],
  ["smtp://mail.example.com?ignoreTLS=true", "false"],
])("%s has requireTLS %s", (url, required) => {
  expect(new URL(withSafeDefaults(url)).searchParams.get("requireTLS")).toBe(required);
});
