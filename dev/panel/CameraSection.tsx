import { useFakeCameraPermissionStore } from "../fakes/cameraPermission";
import { ControlSection } from "./ControlSection";

export function CameraSection() {
  const permission = useFakeCameraPermissionStore();
  return (
    <ControlSection
      title="Camera"
      controls={[true, false].map((isGranted) => ({
        label: isGranted ? "Camera allowed" : "Camera denied",
        selected: isGranted === permission.isGranted,
        run: () => useFakeCameraPermissionStore.setState({ isGranted }),
      }))}
    />
  );
}
