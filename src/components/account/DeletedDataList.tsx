import { ChatRoundLineIcon } from "@solar-icons/react-native/linear/chat-round-line";
import { MapPointIcon } from "@solar-icons/react-native/linear/map-point";
import { NotebookIcon } from "@solar-icons/react-native/linear/notebook";
import { TransferHorizontalIcon } from "@solar-icons/react-native/linear/transfer-horizontal";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";

export function DeletedDataList() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow icon={NotebookIcon} title={t("account.deletion.diary")} />
      <ListRow icon={MapPointIcon} title={t("account.deletion.checkIns")} />
      <ListRow icon={ChatRoundLineIcon} title={t("account.deletion.messages")} />
      <ListRow icon={TransferHorizontalIcon} title={t("account.deletion.swap")} />
    </ListGroup>
  );
}
