import type { ErrorTable, RouteTable } from "../route";

export const avatarsRoutes = {
  setAvatar: { method: "PUT", path: "/me/avatar", access: "user", sends: "file" },
  removeAvatar: { method: "DELETE", path: "/me/avatar", access: "user" },
  // An image tag cannot send a token, so what guards a photo is that its name cannot be guessed.
  getAvatar: { method: "GET", path: "/avatars/:fileName", access: "public", returns: "image" },
} as const satisfies RouteTable;

export const avatarsErrors = {
  image_unreadable: 400,
  image_too_large: 413,
} as const satisfies ErrorTable;
