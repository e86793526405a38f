import { refreshCurrentUser } from "@/services/accountService";
import { apiClient } from "@/services/apiClient";
import { queryClient } from "@/services/queryClient";
import { approvePendingPurchase, type StoreMode, useFakeStore } from "../fakes/billing";
import { ControlSection } from "./ControlSection";

const MODES: { mode: StoreMode; label: string }[] = [
  { mode: "grant", label: "Grants" },
  { mode: "pending", label: "Needs approval" },
  { mode: "cancelled", label: "Fan cancels" },
  { mode: "refuse", label: "Refuses" },
  { mode: "unreachable", label: "Unreachable" },
  { mode: "unavailable", label: "No store (Android)" },
];

const EVENT_LABELS = {
  renew: "Renew",
  cancel: "Cancel renewal",
  fail_payment: "Fail payment",
  expire: "Expire",
  refund: "Refund",
};

function setStoreMode(mode: StoreMode) {
  useFakeStore.setState({ mode });
  return queryClient.resetQueries({ queryKey: ["billing", "products"] });
}

async function sendStoreEvent(event: string) {
  await apiClient.post(`/dev/store/events/${event}`);
  // The app reloads both when it returns from the real store.
  await refreshCurrentUser();
  await queryClient.invalidateQueries({ queryKey: ["billing"] });
}

export function StoreSection() {
  const { mode: currentMode, pendingPlan } = useFakeStore();
  return (
    <>
      <ControlSection
        title="Store"
        controls={[
          ...MODES.map(({ mode, label }) => ({
            label,
            selected: mode === currentMode,
            run: () => setStoreMode(mode),
          })),
          ...(pendingPlan ? [{ label: "Approve purchase", run: approvePendingPurchase }] : []),
        ]}
      />
      <ControlSection
        title="Subscription of the signed-in fan"
        controls={Object.entries(EVENT_LABELS).map(([event, label]) => ({
          label,
          run: () => sendStoreEvent(event),
        }))}
      />
    </>
  );
}
