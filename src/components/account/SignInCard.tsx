import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Circle } from "@/components/ui/Circle";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { colors, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { openSignIn } from "@/utils/navigation";

type Props = { icon: IconComponent; title: string; message: string };

export function SignInCard({ icon, title, message }: Props) {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  return (
    <GradientCard teamId={favoriteTeamId} style={styles.card}>
      <Row gap={spacing.md}>
        <Circle size={56} backgroundColor={colors.overlayLight}>
          <Icon icon={icon} size={28} />
        </Circle>
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary" color="textOnGradient">
            {message}
          </AppText>
        </View>
      </Row>
      <Button label={t("common.signIn")} onPress={openSignIn} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
