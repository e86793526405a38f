import { ChatRoundDotsIcon } from "@solar-icons/react-native/bold/chat-round-dots";
import { ClockCircleIcon } from "@solar-icons/react-native/bold/clock-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useRoomHistory } from "@/hooks/useRoomTimeline";
import type { RoomSchedule, TimelinePlay } from "@/types/chat";
import { Composer } from "./Composer";
import { Timeline } from "./Timeline";
import { TimelineSkeleton } from "./TimelineSkeleton";

type Props = {
  roomId: string;
  /** False while the room is out of view, which stops its events. */
  isActive: boolean;
  schedule?: RoomSchedule;
  plays?: readonly TimelinePlay[];
};

/** The messages and the composer of the lounge, a game's room or a thread. */
export function Conversation(props: Props) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <View style={styles.container}>
        <Messages key={props.roomId} {...props} />
      </View>
      <Composer roomId={props.roomId} schedule={props.schedule} />
    </KeyboardAvoidingView>
  );
}

/** Owns the history, so that a new message does not re-render the composer during typing. */
function Messages({ roomId, isActive, schedule, plays }: Props) {
  const query = useRoomHistory(roomId, isActive);
  const emptyState = <NoMessages status={schedule?.status ?? "open"} />;
  return (
    <QueryState query={query} skeleton={<TimelineSkeleton />}>
      {(history) => (
        <Timeline roomId={roomId} history={history} plays={plays} emptyState={emptyState} />
      )}
    </QueryState>
  );
}

function NoMessages({ status }: Pick<RoomSchedule, "status">) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={status === "upcoming" ? ClockCircleIcon : ChatRoundDotsIcon}
        title={t(`chat.empty.${status}.title`)}
        message={t(`chat.empty.${status}.message`)}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
