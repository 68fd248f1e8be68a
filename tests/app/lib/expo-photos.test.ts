import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { downscalePhoto, pickPhoto } from "@/lib/device/expo-photos";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock("expo-image-picker", () => ({ requestCameraPermissionsAsync: jest.fn(), launchCameraAsync: jest.fn() }));

/** Returns the `resize` mock of an image that decodes to `size`. */
function mockDecodedImage(size: { width: number; height: number }): jest.Mock {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ ...size, uri: "file:///cache/photo.jpg" }) };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context.resize;
}

describe("downscalePhoto", () => {
  it.each([
    { width: 4_032, height: 3_024, expectedCalls: [[{ width: 1_600 }]] },
    { width: 3_024, height: 4_032, expectedCalls: [[{ height: 1_600 }]] },
    { width: 12_000, height: 1_000, expectedCalls: [[{ width: 1_600 }]] },
    { width: 1_600, height: 1_600, expectedCalls: [] },
    { width: 200, height: 150, expectedCalls: [] },
  ])("limits only the longer edge of $width×$height, and only above 1600 px", async ({ expectedCalls, ...size }) => {
    const resize = mockDecodedImage(size);

    await downscalePhoto("file:///cache/picked.heic", "jpeg");

    expect(resize.mock.calls).toEqual(expectedCalls);
  });
});

describe("pickPhoto", () => {
  it("does not open the camera without permission", async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

    expect(await pickPhoto("camera")).toEqual({ status: "denied" });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});
