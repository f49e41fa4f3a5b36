import { ApiError } from "@fantamates/domain/contract/api-error";
import type { avatarsRoutes } from "@fantamates/domain/contract/avatars/routes";

import type { Handlers } from "../../http/handler";
import type { RateLimit } from "../../http/throttle";
import { newSecret } from "../../secrets";
import { writeAccount } from "../accounts/account";
import { changeProfile } from "../accounts/profile";
import { encodeAvatar } from "./encode";

const UPLOADS_FROM_ACCOUNT: RateLimit = { name: "avatar", tries: 20, minutes: 10 };

export const avatarsHandlers: Handlers<typeof avatarsRoutes> = {
  async setAvatar(call) {
    await call.services.throttle.spend(UPLOADS_FROM_ACCOUNT, call.caller.userId);
    const avatar = { file_name: `${newSecret()}.jpg`, image: await encodeAvatar(call.body) };
    const avatarUrl = `/avatars/${avatar.file_name}`;

    await writeAccount(call, async (write) => {
      await write.db
        .insertInto("avatars")
        .values({ ...avatar, user_id: write.account.id })
        .onConflict((conflict) => conflict.column("user_id").doUpdateSet(avatar))
        .execute();
      await changeProfile(write, { avatarUrl });
    });
    return { avatarUrl };
  },

  removeAvatar: (call) =>
    writeAccount(call, async (write) => {
      await write.db.deleteFrom("avatars").where("user_id", "=", write.account.id).execute();
      await changeProfile(write, { avatarUrl: null });
    }),

  async getAvatar({ services, params }) {
    const { image } = await services.db
      .selectFrom("avatars")
      .select("image")
      .where("file_name", "=", params.fileName)
      .executeTakeFirstOrThrow(() => new ApiError("not_found"));
    return new Response(new Uint8Array(image), {
      headers: {
        "Content-Type": "image/jpeg",
        // Private, so that no shared cache goes on serving a photo that was removed.
        "Cache-Control": "private, max-age=31536000, immutable",
      },
    });
  },
};
