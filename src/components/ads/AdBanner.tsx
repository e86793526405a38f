import { CrownStarIcon } from "@solar-icons/react-native/bold/crown-star";
import { ShopIcon } from "@solar-icons/react-native/bold/shop";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBanner } from "@/hooks/useBanner";
import { usePlanOffers } from "@/hooks/useBilling";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { openPaywall } from "@/utils/navigation";
import { AdMenu } from "./AdMenu";
import { BannerCard } from "./BannerCard";

/** A sponsor's banner or the Pro promotion. Renders nothing for a Pro user. */
export function AdBanner() {
  const banner = useBanner();
  const openUrl = useOpenUrl();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!banner) return null;

  const { sponsor } = banner;
  const openMenu = () => setIsMenuOpen(true);
  return (
    <>
      {sponsor ? (
        <BannerCard
          icon={ShopIcon}
          headline={sponsor.headline}
          detail={sponsor.name}
          onPress={() => openUrl(sponsor.link_url)}
          onOpenMenu={openMenu}
        />
      ) : (
        <ProPromotion onOpenMenu={openMenu} />
      )}
      <AdMenu sponsor={sponsor} visible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

function ProPromotion({ onOpenMenu }: { onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const dayCount = usePlanOffers().data?.find((offer) => offer.trialDayCount)?.trialDayCount;
  return (
    <BannerCard
      icon={CrownStarIcon}
      headline={t("ads.promotion.headline")}
      detail={dayCount ? t("ads.promotion.trial", { dayCount }) : t("ads.promotion.upgrade")}
      onPress={() => openPaywall()}
      onOpenMenu={onOpenMenu}
    />
  );
}
