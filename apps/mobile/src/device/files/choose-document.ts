import { ApiError } from "@fantamates/domain/contract/api-error";
import { LIMITS } from "@fantamates/domain/rules/limits";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

/** Any type may be chosen, since Android's providers label a CSV in many ways. */
export async function chooseDocument(): Promise<DocumentPickerAsset | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const document = assets?.[0];
  if ((document?.size ?? 0) > LIMITS.fileBytes) {
    throw new ApiError("file_too_large", { megabytes: LIMITS.fileBytes / 2 ** 20 });
  }
  return document;
}
