import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Tag } from "@/components/ui/Tag";
import type { StatDefinition } from "@/types/stats";

type Props = { visible: boolean; definitions: readonly StatDefinition[]; onClose: () => void };

export function GlossarySheet({ definitions, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("stats.glossaryTitle")} padded={false} {...sheetProps}>
      <ListGroup>
        {definitions.map(({ label, name, description }) => (
          <ListRow
            key={label}
            bold
            title={name}
            subtitle={description}
            trailing={label !== name && <Tag label={label} />}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
