/** React Native's `FormData` takes this descriptor in place of a `Blob`, and streams the file. */
export async function createNativeFormPart(uri: string): Promise<Blob> {
  return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob;
}
