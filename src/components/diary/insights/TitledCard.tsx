import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";

type Props = { title: string; leading?: ReactNode; detail?: string; children: ReactNode };

export function TitledCard({ title, leading, detail, children }: Props) {
  return (
    <Card style={styles.card}>
      <Row>
        {leading}
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText compact variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});
