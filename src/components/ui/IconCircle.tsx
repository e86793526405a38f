import { Circle } from "./Circle";
import { Icon, type IconComponent } from "./Icon";
import { type Tone, TONES } from "./tones";

type Props = { icon: IconComponent; size?: number; tone?: Tone };

export function IconCircle({ icon, size = 36, tone = "accent" }: Props) {
  const { backgroundColor, color } = TONES[tone];
  return (
    <Circle size={size} backgroundColor={backgroundColor}>
      <Icon icon={icon} color={color} size={Math.round(size * 0.52)} />
    </Circle>
  );
}
