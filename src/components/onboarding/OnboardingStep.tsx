import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Touchable } from "@/components/ui/Touchable";
import { getTeam } from "@/constants/teams";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { completeOnboarding } from "@/hooks/useOnboarding";

const STEPS = ["team", "notifications"] as const;

type Step = (typeof STEPS)[number];
type Props = { step: Step; button: ReactNode; children: ReactNode };

export function OnboardingStep({ step, button, children }: Props) {
  const { t } = useTranslation();
  const teamId = useFavoriteTeamId();
  const backdropColor = teamId ? getTeam(teamId).gradientColor : colors.accentDim;

  return (
    <Screen>
      <LinearGradient colors={[backdropColor, colors.background]} style={styles.backdrop} />
      <Row justify="space-between" style={styles.header}>
        <StepDots currentStep={step} />
        <Touchable onPress={completeOnboarding} style={styles.skipButton}>
          <AppText>{t("common.skip")}</AppText>
        </Touchable>
      </Row>
      <ScrollContent>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {t(`onboarding.${step}.title`)}
          </AppText>
          <AppText color="textOnGradient">{t(`onboarding.${step}.message`)}</AppText>
        </View>
        {children}
      </ScrollContent>
      <View style={styles.footer}>
        {button}
        <AppText variant="caption" color="textMuted" align="center">
          {t(`onboarding.${step}.footnote`)}
        </AppText>
      </View>
    </Screen>
  );
}

function StepDots({ currentStep }: { currentStep: Step }) {
  const { t } = useTranslation();
  const position = { number: STEPS.indexOf(currentStep) + 1, total: STEPS.length };
  return (
    <Row accessible role="img" aria-label={t("onboarding.step", position)} gap={spacing.xs}>
      {STEPS.map((step) => (
        <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: 320 },
  header: { minHeight: sizes.header, paddingLeft: spacing.lg },
  skipButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  introduction: { gap: spacing.xs, marginBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.overlayLight },
  currentDot: { width: 24, backgroundColor: colors.accent },
});
