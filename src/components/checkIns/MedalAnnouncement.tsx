import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import type { IconComponent } from "@/components/ui/Icon";
import { Medal } from "@/components/ui/Medal";
import { spacing } from "@/constants/theme";

type Props = {
  icon: IconComponent;
  title: string;
  message: string;
  locked?: boolean;
  children?: ReactNode;
};

/** The head of a sheet: a medal that stamps in, above its title. */
export function MedalAnnouncement({ icon, title, message, locked, children }: Props) {
  return (
    <View style={styles.container}>
      <Animated.View entering={ZoomIn.delay(120).duration(260)} style={styles.medal}>
        <Medal icon={icon} size={96} locked={locked} />
      </Animated.View>
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.sm },
  medal: { marginBottom: spacing.sm },
});
