export const photos = {
  add: "Add photos",
  position: "Photo {{number}} of {{total}}",
  remove: "Remove: {{label}}",
  sources: { camera: "Take a photo", library: "Choose from library" },
  pickFailed: "That photo couldn't be opened. Try again, or choose another.",
  cameraDenied: {
    title: "Camera access is off",
    message:
      "Allow Homestand to use the camera in your phone's settings, or choose a photo you already took.",
  },
};
