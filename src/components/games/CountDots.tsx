import { Circle } from "@/components/ui/Circle";
import { Row } from "@/components/ui/Row";
import { type ColorName, colors, spacing } from "@/constants/theme";

type Props = { count: number; total: number; color: ColorName };

export function CountDots({ count, total, color }: Props) {
  return (
    <Row gap={spacing.xs}>
      {Array.from({ length: total }, (_, index) => (
        <Circle
          key={index}
          size={8}
          backgroundColor={index < count ? colors[color] : colors.borderStrong}
        />
      ))}
    </Row>
  );
}
