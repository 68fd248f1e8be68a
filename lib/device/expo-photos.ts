import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerErrorResult,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { LocalPhoto, PhotoFormat, PhotoSource, PickResult } from "@/lib/services/media-files";
import { MAX_PHOTO_EDGE_PX } from "@/shared/api/media";

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: "images" };
const SAVE_FORMATS: Record<PhotoFormat, SaveFormat> = { jpeg: SaveFormat.JPEG, webp: SaveFormat.WEBP };
const SAVE_QUALITY = 0.85;

function convertPickerResult(result: ImagePickerResult | ImagePickerErrorResult | null): PickResult {
  const photo = result && "assets" in result ? result.assets?.[0] : undefined;
  return photo ? { status: "picked", photo } : { status: "cancelled" };
}

/** The system's photo picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  if (source === "library") {
    return convertPickerResult(await launchImageLibraryAsync(PICKER_OPTIONS));
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? convertPickerResult(await launchCameraAsync(PICKER_OPTIONS)) : { status: "denied" };
}

export async function recoverPickedPhoto(): Promise<PickResult> {
  return convertPickerResult(await getPendingResultAsync());
}

/** The size is read from the decoded image, because the picker's can ignore the EXIF rotation. */
async function renderWithinLimit(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) {
      return original;
    }
    original.release();
    // `resize` keeps the aspect ratio only when it is given one edge.
    const longerEdge = width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
    return await context.resize(longerEdge).renderAsync();
  } finally {
    context.release();
  }
}

export async function downscalePhoto(uri: string, format: PhotoFormat): Promise<LocalPhoto> {
  const image = await renderWithinLimit(uri);
  try {
    const savedImage = await image.saveAsync({ format: SAVE_FORMATS[format], compress: SAVE_QUALITY });
    return { uri: savedImage.uri, widthPx: savedImage.width, heightPx: savedImage.height };
  } finally {
    image.release();
  }
}
