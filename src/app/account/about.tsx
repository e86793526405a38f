import { DocumentTextIcon } from "@solar-icons/react-native/linear/document-text";
import { ShieldKeyholeIcon } from "@solar-icons/react-native/linear/shield-keyhole";
import { useTranslation } from "react-i18next";
import { AboutHeader } from "@/components/account/AboutHeader";
import { ContactRow } from "@/components/account/ContactRow";
import { CreditList } from "@/components/account/CreditList";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackHeader } from "@/components/ui/StackHeader";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

export default function AboutScreen() {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen edgeToEdge>
      <StackHeader title={t("account.about.title")} />
      <ScrollContent>
        <AboutHeader />
        <ListGroup>
          <ContactRow />
          <ListRow
            role="link"
            icon={DocumentTextIcon}
            title={t("account.about.terms")}
            onPress={() => openLegalPage("terms")}
          />
          <ListRow
            role="link"
            icon={ShieldKeyholeIcon}
            title={t("account.about.privacy")}
            onPress={() => openLegalPage("privacy")}
          />
        </ListGroup>
        <SectionHeader title={t("account.about.credits")} />
        <CreditList />
      </ScrollContent>
    </Screen>
  );
}
