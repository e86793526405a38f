import { openSettings } from "expo-linking";
import type { SystemSettings } from "@/adapters/systemSettings";

export const deviceSystemSettings: SystemSettings = { openAppSettings: openSettings };
