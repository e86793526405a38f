import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useOpenUrl } from "@/hooks/useOpenUrl";

const CREDITS = [
  { key: "gameData", url: "https://www.cpbl.com.tw" },
  { key: "venues", url: "https://www.openstreetmap.org/copyright" },
  { key: "icons", url: "https://creativecommons.org/licenses/by/4.0/" },
  { key: "font", url: "https://openfontlicense.org" },
] as const;

export function CreditList() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListGroup>
      {CREDITS.map(({ key, url }) => (
        <ListRow
          key={key}
          role="link"
          title={t(`account.about.${key}`)}
          subtitle={t(`account.about.${key}Source`)}
          onPress={() => openUrl(url)}
        />
      ))}
    </ListGroup>
  );
}
