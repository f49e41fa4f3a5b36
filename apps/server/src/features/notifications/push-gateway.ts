export interface PushMessage {
  title: string;
  body: string;
  teamId: string;
  /** The address of the screen that it opens. */
  path: string;
}

/** The sending side of push. The server works without one. */
export interface PushGateway {
  send(token: string, message: PushMessage): Promise<void>;
}
