import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { signUp } from "../support/club";
import { httpClient } from "../support/http";
import { createDeployment } from "./support/deployment";
import { fingerprint } from "./support/fingerprint";
import { furnishClub } from "./support/furnished-club";

const run = promisify(execFile);

test(
  "a backup taken while the server runs restores whole into an empty database",
  { timeout: 120_000 },
  async () => {
    const [original, restored] = [await createDeployment(), await createDeployment()];
    const { teamId, coach } = await furnishClub(await original.start());
    const folder = await mkdtemp(join(tmpdir(), "fantamates-backup-"));
    onTestFinished(() => rm(folder, { recursive: true }));
    const file = join(folder, "fantamates.dump");

    await run("pg_dump", ["--format=custom", `--file=${file}`, original.databaseUrl]);
    await run("pg_restore", [
      "--no-owner",
      "--exit-on-error",
      `--dbname=${restored.databaseUrl}`,
      file,
    ]);

    expect(await fingerprint(restored.db)).toEqual(await fingerprint(original.db));
    const running = await restored.start();
    const { api } = httpClient(running.url, coach.sessionToken);
    expect(await api.getLeaderboard({ teamId })).toEqual(
      await coach.api.getLeaderboard({ teamId }),
    );
    const newcomer = await signUp(running);
    expect((await restored.mailbox.nextTo(newcomer.email)).text).toContain("token=");
  },
);
