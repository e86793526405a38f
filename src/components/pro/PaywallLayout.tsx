import { CrownStarIcon } from "@solar-icons/react-native/bold/crown-star";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Medal } from "@/components/ui/Medal";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { colors, spacing } from "@/constants/theme";
import { BenefitList } from "./BenefitList";

/** On a shorter window the plans come before the benefits, so that the prices show unscrolled. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

type Props = {
  title: string;
  message: string;
  headerActions?: ReactNode;
  children: ReactNode;
  footer: ReactNode;
};

export function PaywallLayout({ title, message, headerActions, children, footer }: Props) {
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  return (
    <Screen>
      <LinearGradient colors={[colors.accentDim, colors.background]} style={styles.gradient} />
      <StackHeader modal actions={headerActions} />
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Animated.View entering={ZoomIn}>
            <Medal icon={CrownStarIcon} size={isCompact ? 52 : 76} />
          </Animated.View>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {!isCompact && <BenefitList />}
        {children}
        {isCompact && <BenefitList />}
      </ScrollContent>
      {isCompact && <Divider />}
      <View style={styles.footer}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, right: 0, left: 0, height: 320 },
  content: { gap: spacing.xl, paddingTop: 0, paddingBottom: spacing.md },
  heading: { alignItems: "center", gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
