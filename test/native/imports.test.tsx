import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { inHours, SQUAD, uuid } from "./support/fixtures";
import { openApp } from "./support/open-app";
import { tap } from "./support/tap";

const mockDisk = new Map<string, string | Uint8Array>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    create = () => undefined;
    delete = () => mockDisk.delete(this.uri);
    bytes = () => Promise.resolve(mockDisk.get(this.uri));
    write = (contents: string) => mockDisk.set(this.uri, contents);
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "file://cache" } };
});

const BYTES = Uint8Array.of(1, 2, 3);
const LAYOUT = { sheet: "", sheets: [], columns: [], problems: [] };
const OUTCOME = { added: 1, changed: 0, skipped: 0 };

function offerFile(size: number) {
  const file = { name: "list.csv", uri: "file://cache/list.csv", size, lastModified: 0 };
  mockDisk.set(file.uri, BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [file] });
}

beforeEach(() => mockDisk.clear());

test("a picked roster is previewed, and only its ticked rows are imported", async () => {
  const player = {
    role: null,
    cost: null,
    isStaff: false,
    memberId: null,
    standing: "new",
  } as const;
  const rows = ["Ugo Re", "Ada", "Bea", "Ciro", "Dino", "Eva", "Fede"].map((name, index) => ({
    ...player,
    name,
    row: index + 1,
  }));
  const app = await openApp("/manage/import-roster", {
    script: { previewRoster: { ...LAYOUT, rows }, importRoster: OUTCOME },
  });

  offerFile(3_000_000);
  await tap("Choose a file");
  expect(await screen.findByText("The file is over the limit of 2 MB.")).toBeOnTheScreen();

  offerFile(3);
  await tap("Choose a file");
  await tap("Edit row 2");
  fireEvent.changeText(screen.getByLabelText("Full name"), "Ada Neri");
  await tap("Close");
  await tap("Discard changes");
  await tap("Untick all");
  await tap("Ugo Re", "checkbox");
  await tap("Import 1 player");
  expect(await screen.findByText("1 added")).toBeOnTheScreen();
  expect(app.callsTo("previewRoster")).toMatchObject([
    { body: BYTES, query: { filename: "list.csv" } },
  ]);
  expect(app.callsTo("importRoster")).toMatchObject([{ body: { rows: [{ name: "Ugo Re" }] } }]);
  expect(mockDisk.size).toBe(0);
});

test("a pasted list stays in its field when there is no connection", async () => {
  await openApp("/manage/import-roster");
  fireEvent.changeText(await screen.findByLabelText("Or paste a list from your chat"), "1. Ugo Re");
  await tap("Read the list");
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("1. Ugo Re")).toBeOnTheScreen();
  await tap("Back");
  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("a typed list is not left from its review without a question", async () => {
  const previewRoster = { ...LAYOUT, rows: [] };
  await openApp("/manage/import-roster", { script: { previewRoster } });
  fireEvent.changeText(await screen.findByLabelText("Or paste a list from your chat"), "1. Ugo Re");
  await tap("Read the list");
  await screen.findByText("Pasted list");
  await tap("Back");
  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("a past match is left out until it is ticked, and then asked about", async () => {
  const row = {
    row: 2,
    kind: "match",
    type: "match",
    title: null,
    opponent: "Old Boys",
    place: null,
    startsAt: inHours(-48),
    isPast: true,
    standing: "new",
    move: null,
  } as const;
  const previewFixtures = { ...LAYOUT, club: null, clubs: [], otherClubsRows: 0, rows: [row] };
  const app = await openApp("/manage/import-fixtures", {
    script: { previewFixtures, importFixtures: OUTCOME },
  });

  offerFile(3);
  await tap("Choose a file");
  expect(await screen.findByText("No rows are ticked yet")).toBeOnTheScreen();
  await tap("vs Old Boys", "checkbox");
  await tap("Import 1 fixture");
  expect(await screen.findByText("Import past matches?")).toBeOnTheScreen();
  expect(app.callsTo("importFixtures")).toEqual([]);
  await tap("Import anyway");
  expect(await screen.findByText("1 added")).toBeOnTheScreen();
});

test("an export goes to the share sheet as a file that Excel reads", async () => {
  await openApp("/manage/export", { script: { exportFees: "Name,Due" } });
  await screen.findByRole("button", { name: /^Season: \d+/ });
  await tap("Export Fees");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect(uri).toMatch(/\/ASD Aurora - Fees - \d+-\d+\.csv$/);
  expect([mockDisk.get(uri), options]).toEqual(["\uFEFFName,Due", { mimeType: "text/csv" }]);
});

test("a calendar feed is handed to the calendar app, or says that none took it", async () => {
  const createCalendarFeed = { url: "https://fantamates.test/feeds/abc/calendar.ics" };
  jest.mocked(openURL).mockRejectedValue(new Error("No app"));
  await openApp("/calendar-feed", {
    script: { getCalendarFeed: { active: false }, createCalendarFeed },
  });

  await tap("Get my link");
  await tap("Open in my calendar app");
  expect(openURL).toHaveBeenCalledWith("webcal://fantamates.test/feeds/abc/calendar.ics");
  expect(await screen.findByText(/No calendar app took the link/)).toBeOnTheScreen();
});

test("with no answers, fair sides are made of players chosen by hand, and shared", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const players = SQUAD.slice(0, 2).map((player) => ({ ...player, form: null, isIn: false }));
  const getSidesPlayers = { startsAt: inHours(5), place: "Pitch #3", players };
  await openApp(`/event/${uuid(90)}/sides`, { script: { getSidesPlayers } });

  await tap("Choose players");
  for (const { name } of players) await tap(name, "checkbox");
  await tap("Split 2 players");
  await tap("Share the sides");
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/Pitch #3\n\nBibs:\n1\. .+\n\nShirts:\n1\. .+$/),
    }),
  );
});
