import { ShareIcon } from "@solar-icons/react-native/linear/share";
import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { FieldError } from "@/components/ui/TextField";
import { colors, radii, spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useAdapters";

type Props = { fileName: string; children: ReactNode };

/** A header button that previews `children` as a picture, and shares it as a PNG file. */
export function ShareCardButton({ fileName, children }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={ShareIcon} label={t("common.share")} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} scrollable={false} onClose={() => setIsOpen(false)}>
        <SharePreview fileName={fileName}>{children}</SharePreview>
      </Sheet>
    </>
  );
}

function SharePreview({ fileName, children }: Props) {
  const { t } = useTranslation();
  const { fileSharing } = useAdapters();
  const pictureRef = useRef<View>(null);
  const sharing = useMutation({
    async mutationFn() {
      const content = await captureRef(pictureRef, { format: "png", result: "base64" });
      await fileSharing.shareFile({
        name: fileName,
        mimeType: "image/png",
        content,
        encoding: "base64",
      });
    },
  });

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.preview}>
        <View
          ref={pictureRef}
          collapsable={false}
          aria-label={t("diary.share.preview")}
          style={styles.picture}
        >
          {children}
          <Row gap={spacing.xs} justify="center">
            <Image
              source={require("../../../../assets/icon.png")}
              aria-hidden
              style={styles.logo}
            />
            <AppText compact variant="secondaryBold">
              {t("common.appName")}
            </AppText>
          </Row>
        </View>
      </ScrollView>
      <AppText variant="caption" color="textSecondary" align="center">
        {t("diary.share.privacy")}
      </AppText>
      <FieldError message={sharing.isError ? t("diary.share.failed") : undefined} />
      <Button
        label={t("diary.share.action")}
        icon={ShareIcon}
        loading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card },
  picture: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
  logo: { width: 28, height: 28 },
});
