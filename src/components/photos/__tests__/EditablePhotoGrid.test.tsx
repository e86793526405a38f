import { screen } from "@testing-library/react-native";
import { useState } from "react";
import { buildPickedPhoto } from "@/testing/builders/diary";
import { pressButton } from "@/testing/interactions";
import { renderComponent } from "@/testing/render";
import { EditablePhotoGrid } from "../EditablePhotoGrid";

const DENYING_PICKER = { pickPhotos: async () => ({ status: "permission_denied" }) };

function StatefulGrid({ photoCount }) {
  const [photos, setPhotos] = useState(() => Array.from({ length: photoCount }, buildPickedPhoto));
  return <EditablePhotoGrid photos={photos} maxCount={4} onChange={setPhotos} />;
}

function renderGrid(photoCount, adapters = {}) {
  renderComponent(<StatefulGrid photoCount={photoCount} />, { adapters });
}

test("the library fills only the remaining cells", async () => {
  renderGrid(2);

  await pressButton("Add photos");
  await pressButton("Choose from library");

  expect(await screen.findByLabelText("Photo 4 of 4")).toBeOnTheScreen();
});

test("a full grid has no add button", () => {
  renderGrid(4);

  expect(screen.queryByLabelText("Add photos")).toBeNull();
});

test("a photo can be removed", async () => {
  renderGrid(2);

  await pressButton("Remove: Photo 1 of 2");

  expect(screen.getByLabelText("Photo 1 of 1")).toBeOnTheScreen();
});

test("a denied camera permission links to the phone's settings", async () => {
  const openAppSettings = jest.fn();
  renderGrid(0, { photoPicker: DENYING_PICKER, systemSettings: { openAppSettings } });

  await pressButton("Add photos");
  await pressButton("Take a photo");
  await pressButton("Open settings");

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test("a picker failure is explained in the sheet", async () => {
  renderGrid(0, {
    photoPicker: { pickPhotos: () => Promise.reject(new Error("decoding failed")) },
  });

  await pressButton("Add photos");
  await pressButton("Choose from library");

  expect(await screen.findByText(/That photo couldn't be opened/)).toBeOnTheScreen();
});

test("the viewer opens at the pressed photo", async () => {
  renderGrid(3);

  await pressButton("Photo 2 of 3");

  expect(screen.getByRole("heading", { name: "2 / 3" })).toBeOnTheScreen();
});
