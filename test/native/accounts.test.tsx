import { ApiError } from "@fantamates/domain/contract/api-error";
import { saveFile } from "@fantamates/mobile/src/device/files";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { aMember, PLAYER, TEAM, USER } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { keychain } from "./support/phone";
import { tap } from "./support/tap";

jest.mock("@fantamates/mobile/src/device/files", () => ({ saveFile: jest.fn() }));

const SIGNED_IN = { sessionToken: "session", refreshToken: "the refresh token", user: USER };

const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const secrets = () => [...keychain.values()].join();

test("signing in offers autofill, and keeps the tokens in the keychain", async () => {
  await openApp("/account", { as: null, script: { login: SIGNED_IN } });
  await type("Email", USER.email);
  await type("Password", "a long password");
  expect(screen.getByLabelText("Email").props).toMatchObject({
    inputMode: "email",
    autoCapitalize: "none",
  });
  expect(screen.getByLabelText("Password").props).toMatchObject({
    secureTextEntry: true,
    autoComplete: "current-password",
  });
  await tap("Sign in");

  expect(await screen.findByRole("heading", { name: "Account" })).toBeOnTheScreen();
  expect(secrets()).toContain(SIGNED_IN.refreshToken);
});

test("a taken address is named beside its field, and the form keeps what was typed", async () => {
  const register = () => {
    throw new ApiError("email_taken");
  };
  await openApp("/register", { as: null, script: { register } });
  await type("Your name", "Carla");
  await type("Email", USER.email);
  await type("Password", "a long password");
  await tap("Create account");
  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("a long password")).toBeOnTheScreen();
});

test("a mailed code leads a new account to its name", async () => {
  const app = await openApp("/email-link", {
    as: null,
    script: {
      requestMagicLink: () => undefined,
      verifyMagicLink: { ...SIGNED_IN, isNewAccount: true, passwordRevoked: false },
    },
  });
  await type("Email", USER.email);
  await tap("Send the link");
  await type("Code from the email", "123456");
  await tap("Continue");
  expect(await screen.findByRole("heading", { name: "Welcome to Fantamates" })).toBeOnTheScreen();
  expect(app.callsTo("verifyMagicLink")).toEqual([{ body: { email: USER.email, code: "123456" } }]);

  await tap("Continue");
  expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
});

test("a link that opens the app is spent by Continue alone, and a new password is offered", async () => {
  const verifyMagicLink = { ...SIGNED_IN, isNewAccount: false, passwordRevoked: false };
  const app = await openApp("/continue?token=mailed", { as: null, script: { verifyMagicLink } });
  await screen.findByText("Finish signing in");
  expect(app.callsTo("verifyMagicLink")).toEqual([]);
  await tap("Continue");
  await type("New password", "one I will remember");
  expect(screen.queryByLabelText("Current password")).toBeNull();

  app.script.setPassword = () => {
    throw new ApiError("password_needed");
  };
  await tap("Save password");
  expect(await screen.findByLabelText("Current password")).toBeOnTheScreen();
});

test("a confirmation link needs no tap when signed in", async () => {
  await openApp("/confirm?token=mailed", { script: { confirmEmail: USER } });
  expect(await screen.findByText("Address confirmed")).toBeOnTheScreen();
});

test("an unconfirmed address can be sent its link again", async () => {
  const getMe = { user: { ...USER, emailConfirmed: false }, memberships: [] };
  await openApp("/account/email", { script: { getMe, resendConfirmation: () => undefined } });
  await tap("Send the link again");
  expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
});

test("an account with no password proves its old address, then its new one", async () => {
  const user = { ...USER, hasPassword: false };
  const email = "carla@new.example";
  const app = await openApp("/account/email", {
    script: {
      getMe: { user, memberships: [] },
      requestEmailChange: () => Promise.reject(new ApiError("mailed_code_needed")),
      requestMagicLink: () => undefined,
      verifyMagicLink: { ...SIGNED_IN, isNewAccount: false, passwordRevoked: false },
      confirmEmailChange: { ...user, email },
    },
  });
  await type("New email", email);
  await tap("Send the code");
  await tap("Email me a code");
  app.script.requestEmailChange = () => undefined;
  await type("Code from the email", "111111");
  await tap("Continue");

  await screen.findByText(/code that we sent to carla@new/);
  await type("Code from the email", "222222");
  await tap("Change the address");
  expect(await screen.findByText("Address changed")).toBeOnTheScreen();
  expect(app.callsTo("confirmEmailChange")).toEqual([{ body: { email, code: "222222" } }]);
});

test("it is offered a code to set its first password, too", async () => {
  const getMe = { user: { ...USER, hasPassword: false }, memberships: [] };
  const setPassword = () => Promise.reject(new ApiError("mailed_code_needed"));
  await openApp("/account/password", { script: { getMe, setPassword } });
  await type("New password", "one I will remember");
  await tap("Save password");
  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
});

test("the privacy page needs no account, and names who runs the server", async () => {
  const getOperator = { name: "ASD Aurora", email: "secretary@aurora.example" };
  await openApp("/privacy", { as: null, script: { getOperator } });
  expect(await screen.findByText("Who sees what")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /secretary@aurora/ })).toHaveTextContent(
    /ASD Aurora/,
  );
});

test("one's data is handed over as a file", async () => {
  const app = await openApp("/account");
  Object.assign(app.script, { downloadOwnData: { account: USER } });
  await tap(/Download my data/);
  const contents = expect.stringContaining(USER.email);
  await waitFor(() =>
    expect(saveFile).toHaveBeenCalledWith({
      name: "fantamates.json",
      mimeType: "application/json",
      contents,
    }),
  );
});

test("deleting the account asks first, then leaves no token", async () => {
  const script = { getDeletionObstacles: { lastAdminOf: [] }, deleteAccount: () => undefined };
  const app = await openApp("/account/delete", { script });
  await type("Password", "a long password");
  await tap("Delete my account");
  await screen.findByText("This cannot be undone.");
  expect(app.callsTo("deleteAccount")).toEqual([]);
  await tap("Delete for good");
  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  expect(secrets()).not.toContain(USER.id);
});

test("a last admin is told what stands in the way", async () => {
  await openApp("/account/delete", { script: { getDeletionObstacles: { lastAdminOf: [TEAM] } } });
  expect(await screen.findByText(/this team’s only admin/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

describe("claims", () => {
  const player = aMember(7, "L. Rossi", { hasAccount: false });

  test("a joiner says which player they are", async () => {
    const unanswered = { players: [player], claimedId: null, worthAsking: true };
    const app = await openApp("/claim", {
      as: PLAYER,
      script: { getOwnClaim: unanswered, listMatches: { matches: [] } },
    });
    app.script.setOwnClaim = ({ body }) => {
      app.script.getOwnClaim = { ...unanswered, claimedId: body.playerId };
    };
    await tap("That’s me: L. Rossi");
    expect(await screen.findByText(/confirm that you are L. Rossi/)).toBeOnTheScreen();
  });

  test("an admin confirms it", async () => {
    const script = { listClaims: { claims: [{ joiner: PLAYER, player }] }, linkMember: player };
    const app = await openApp("/manage/claims", { script });
    await tap("Confirm: Luca Rossi");
    await tap("Link them");
    await screen.findByText("They are now one player");
    expect(app.callsTo("linkMember")).toMatchObject([
      { memberId: PLAYER.id, body: { playerId: player.id } },
    ]);
  });
});
