export interface PushNotification {
  title: string;
  body: string;
  teamId: string;
  /** The address of the screen that it opens. */
  path: string;
}

export interface PushGateway {
  /** Asks for the notifications that the server sends to this token. */
  register: (token: string) => Promise<void>;
  /** Returns the function that stops listening. */
  onNotification: (handler: (notification: PushNotification) => void) => () => void;
}
