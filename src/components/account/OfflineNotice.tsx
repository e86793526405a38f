export { OfflineNotice } from "@/components/ui/OfflineNotice";
