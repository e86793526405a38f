import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useNow } from "@/hooks/useNow";
import { formatCountdown } from "@/utils/signInInput";

type Props = { resendAt: number; loading: boolean; disabled: boolean; onPress: () => void };

/** Counts down to `resendAt`, then becomes a button. */
export function ResendCodeButton({ resendAt, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const now = useNow(millisecondsInSecond);
  const remainingSeconds = differenceInSeconds(resendAt, now, { roundingMethod: "ceil" });
  if (remainingSeconds > 0) {
    return (
      <AppText variant="secondary" color="textSecondary" align="center">
        {t("signIn.code.resendIn", { time: formatCountdown(remainingSeconds) })}
      </AppText>
    );
  }
  return (
    <View>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t("signIn.code.spamHint")}
      </AppText>
      <Button variant="link" label={t("signIn.code.resend")} {...buttonProps} />
    </View>
  );
}
