export type { ChangeListener } from "./change-stream";
export { createClient, type Client, type ClientOptions } from "./client";
export { isTemporary, NoAnswerError } from "./failures";
export { tokensInMemory, type Tokens, type TokenStore } from "./tokens";
