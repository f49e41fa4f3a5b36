import { z } from "zod";

import type { SchemasFor } from "../route";
import type { avatarsRoutes } from "./routes";

export const avatarsSchemas = {
  setAvatar: {
    summary: "Upload one's photo as JPEG, PNG or WebP. It is cropped square and encoded again.",
    reply: z.object({ avatarUrl: z.string() }),
  },
  removeAvatar: { summary: "Remove one's photo." },
  getAvatar: { summary: "A photo. Each upload has a new address, so it can be cached for good." },
} satisfies SchemasFor<typeof avatarsRoutes>;
