import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { IconComponent } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import type { Tone } from "@/components/ui/tones";
import { spacing } from "@/constants/theme";

type Props = { icon: IconComponent; tone?: Tone; title: string; children: ReactNode };

/** The icon, title and explanation at the top of a single-purpose screen. */
export function FormIntro({ icon, tone, title, children }: Props) {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.md },
  title: { marginTop: spacing.xs },
});
