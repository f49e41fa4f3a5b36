import { apiReference } from "@fantamates/dev/docs/api-reference";
import { expect, test } from "vitest";

test("the API reference says what the contract does; `npm run docs:api` rewrites it", async () => {
  await expect(apiReference()).toMatchFileSnapshot("../../docs/api-reference.md");
});
