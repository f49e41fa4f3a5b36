import sharp from "sharp";
import { expect, test } from "vitest";

import { createClub, signUp } from "../support/club";
import { startTestServer } from "../support/server";

const server = await startTestServer();

const picture = (width: number, height: number, background = "red") =>
  sharp({ create: { width, height, channels: 3, background } });
const photo = await picture(900, 600).jpeg().toBuffer();
const load = (path: string) => fetch(server.url + path);

test("a photo is stored upright, square and without its location", async () => {
  const { api } = await signUp(server);
  const sideways = await picture(200, 400)
    .extend({ right: 200, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "45/1 28/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const { avatarUrl } = await api.setAvatar({ body: sideways });
  expect(avatarUrl).toMatch(/^\/avatars\/[\w-]{43}\.jpg$/);
  const reply = await load(avatarUrl);
  expect(reply.headers.get("content-type")).toBe("image/jpeg");
  expect(reply.headers.get("cache-control")).toContain("immutable");

  const stored = sharp(await reply.arrayBuffer());
  const { width, height, exif } = await stored.metadata();
  expect([width, height, exif]).toEqual([320, 320, undefined]);
  const [topRightRed] = await stored
    .extract({ left: 300, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(topRightRed).toBeGreaterThan(200);
});

test("teammates see a new name and photo, and an old photo's address ends", async () => {
  const { teamId, coach, player } = await createClub(server);
  const seen = async () =>
    (await coach.api.listMembers({ teamId })).members.find(({ id }) => id === player.memberId);

  const first = await player.api.setAvatar({ body: await picture(64, 64).png().toBuffer() });
  const second = await player.api.setAvatar({ body: await picture(64, 64).webp().toBuffer() });
  await player.api.updateProfile({ body: { displayName: "Luca Rossi Jr" } });
  expect(await seen()).toMatchObject({ name: "Luca Rossi Jr", avatarUrl: second.avatarUrl });
  expect((await load(first.avatarUrl)).status).toBe(404);

  await player.api.removeAvatar();
  expect(await seen()).toMatchObject({ name: "Luca Rossi Jr", avatarUrl: null });
  expect((await load(second.avatarUrl)).status).toBe(404);
});

test.each([
  ["nothing", Buffer.alloc(0), "image_unreadable"],
  ["text", Buffer.from("not a picture"), "image_unreadable"],
  [
    "an SVG",
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    "image_unreadable",
  ],
  ["half a JPEG", photo.subarray(0, Math.floor(photo.length / 2)), "image_unreadable"],
  ["a small file of many pixels", await picture(4100, 4000).png().toBuffer(), "image_too_large"],
  ["over 2 MB", Buffer.alloc(2 * 1024 * 1024 + 1), "file_too_large"],
])("%s is refused, and the photo stays", async (_, body, code) => {
  const { api, attempt } = await signUp(server);
  const { avatarUrl } = await api.setAvatar({ body: photo });
  expect((await attempt("setAvatar", { body })).code).toBe(code);
  expect((await api.getMe()).user.avatarUrl).toBe(avatarUrl);
});

test("uploads are limited", async () => {
  const { attempt } = await signUp(server);
  for (let upload = 0; upload < 20; upload += 1)
    await attempt("setAvatar", { body: Buffer.from("x") });
  expect((await attempt("setAvatar", { body: photo })).status).toBe(429);
});
