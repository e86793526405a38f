import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { useIsOnline } from "@/hooks/useIsOnline";
import { NoticeStrip } from "./NoticeStrip";

/** Gives the reason for a control that is disabled while offline. */
export function OfflineNotice({ message }: { message: string }) {
  const isOnline = useIsOnline();
  return isOnline ? null : <NoticeStrip icon={CloudCrossIcon} message={message} />;
}
