import { TrashBinTrashIcon } from "@solar-icons/react-native/bold/trash-bin-trash";
import { CrownIcon } from "@solar-icons/react-native/linear/crown";
import { useTranslation } from "react-i18next";
import { DeleteAccountButton } from "@/components/account/DeleteAccountButton";
import { DeletedDataList } from "@/components/account/DeletedDataList";
import { FormIntro } from "@/components/account/FormIntro";
import { FormScreen } from "@/components/ui/FormScreen";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { StackHeader } from "@/components/ui/StackHeader";

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <FormScreen header={<StackHeader />} footer={<DeleteAccountButton />}>
      <FormIntro icon={TrashBinTrashIcon} tone="danger" title={t("account.deletion.title")}>
        {t("account.deletion.message")}
      </FormIntro>
      <NoticeStrip tone="accent" icon={CrownIcon} message={t("account.deletion.subscription")} />
      <DeletedDataList />
    </FormScreen>
  );
}
