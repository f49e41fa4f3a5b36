import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";

import { afterAll, expect, test } from "vitest";

import { PUBLIC_URL, startTestServer } from "../support/server";

const SCRIPT = `entry-${"a".repeat(32)}.js`;
const FINGERPRINT = Array.from({ length: 32 }, () => "AB").join(":");

const webRoot = mkdtempSync(join(tmpdir(), "fantamates-web-"));
afterAll(() => rmSync(webRoot, { recursive: true }));
writeFileSync(join(webRoot, "index.html"), "the page");
writeFileSync(join(webRoot, SCRIPT), "the script");
writeFileSync(join(webRoot, `${SCRIPT}.br`), brotliCompressSync("the script"));

const server = await startTestServer(
  { webRoot },
  {
    IOS_APP_ID: "ABCDE12345.app.fantamates",
    ANDROID_PACKAGE: "app.fantamates",
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
);
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

test("a screen's address gets the page, under a content security policy and never from a cache", async () => {
  const page = await get("/match/some-id/lineup");
  expect(await page.text()).toBe("the page");
  expect(page.headers.get("cache-control")).toBe("no-cache");
  expect(page.headers.get("content-security-policy")).toContain("script-src 'self';");
  expect(page.headers.get("referrer-policy")).toBe("no-referrer");
  expect(page.headers.get("strict-transport-security")).toContain("max-age=");
});

test("a file named by its content comes compressed, and is cached for good", async () => {
  const script = await get(`/${SCRIPT}`, { "accept-encoding": "gzip, br" });
  expect(await script.text()).toBe("the script");
  expect(script.headers.get("content-encoding")).toBe("br");
  expect(script.headers.get("cache-control")).toContain("immutable");
});

test.each(["/teams/x/nothing", "/me/nothing", `/gone-${"b".repeat(32)}.js`])(
  "%s is a 404 that is not kept",
  async (path) => {
    const missing = await get(path);
    expect(missing.status).toBe(404);
    expect(missing.headers.get("cache-control")).toMatch(/^no-/);
  },
);

test("only our own origin may read replies in a browser", async () => {
  const allowedFor = async (origin: string) =>
    (await get("/health", { origin })).headers.get("access-control-allow-origin");
  expect(await allowedFor(PUBLIC_URL)).toBe(PUBLIC_URL);
  expect(await allowedFor("https://elsewhere.example")).toBeNull();
});

test("the files that let links open the phone apps come from the settings", async () => {
  const apple = await (await get("/.well-known/apple-app-site-association")).json();
  expect(apple.applinks.details[0].appIDs).toEqual(["ABCDE12345.app.fantamates"]);
  expect(apple.applinks.details[0].components).toContainEqual({ "/": "/join/*" });
  expect(await (await get("/.well-known/assetlinks.json")).json()).toMatchObject([
    { target: { package_name: "app.fantamates", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
