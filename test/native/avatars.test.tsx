import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { openApp } from "./support/open-app";

const mockJpeg = new Uint8Array([0xff, 0xd8, 0xff]);
const mockCache = new Map<string, Uint8Array>();
const mockImage = {
  saveAsync: jest.fn(async () => {
    mockCache.set("file:///cache/small.jpg", mockJpeg);
    return { uri: "file:///cache/small.jpg" };
  }),
  release: jest.fn(),
};
const mockEditor = {
  resize: jest.fn(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockEditor },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({
  File: function File(uri: string) {
    return { bytes: async () => mockCache.get(uri), delete: () => mockCache.delete(uri) };
  },
}));

const picker = jest.mocked(launchImageLibraryAsync);

beforeEach(() => {
  jest.clearAllMocks();
  picker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///IMG_1.HEIC", width: 3024, height: 4032 }],
  });
});

async function addPhoto({ online = true } = {}) {
  const script = online ? { setAvatar: { avatarUrl: "/avatars/new.jpg" } } : {};
  const app = await openApp("/account/profile", { script });
  fireEvent.press(await screen.findByRole("button", { name: "Add a photo" }));
  return app;
}

test("a phone's HEIC photo is uploaded as a small JPEG, and let go of", async () => {
  const app = await addPhoto();
  await screen.findByText("Photo saved");
  expect(mockEditor.resize).toHaveBeenCalledWith({ width: 640 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect(app.callsTo("setAvatar")).toEqual([{ body: mockJpeg }]);
  expect(mockImage.release).toHaveBeenCalled();
  expect(mockCache.size).toBe(0);
});

test("cancelling the picker uploads nothing", async () => {
  picker.mockResolvedValue({ canceled: true, assets: null });
  const app = await addPhoto();
  await waitFor(() => expect(screen.getByRole("button", { name: "Add a photo" })).toBeEnabled());
  expect(picker).toHaveBeenCalledTimes(1);
  expect(app.callsTo("setAvatar")).toEqual([]);
});

test("a photo that cannot be read is named as such", async () => {
  mockEditor.renderAsync.mockRejectedValueOnce(new Error("corrupt"));
  await addPhoto();
  expect(await screen.findByText(/could not be read as a picture/)).toBeOnTheScreen();
  expect(mockEditor.release).toHaveBeenCalled();
});

test("without signal it says that it needs a connection", async () => {
  await addPhoto({ online: false });
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
