import { useEffect, useRef } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { AppText, type AppTextProps } from "@/components/ui/AppText";
import type { GameListing, Side } from "@/types/games";
import { isTrailing } from "@/utils/gameState";

const PEAK_SCALE = 1.35;

type Props = AppTextProps & { game: GameListing; side: Side };

/** One team's score. It pulses when it changes; Reanimated skips that if motion is reduced. */
export function ScoreNumeral({ game, side, ...textProps }: Props) {
  const score = game[`${side}_score`];
  const previous = useRef({ gameId: game.id, score });
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    // A recycled list row receives another game, which is not a change of score.
    if (game.id === previous.current.gameId && score !== previous.current.score) {
      scale.set(
        withSequence(withTiming(PEAK_SCALE, { duration: 180 }), withTiming(1, { duration: 420 })),
      );
    }
    previous.current = { gameId: game.id, score };
  }, [game.id, score, scale]);

  return (
    <Animated.View style={pulseStyle}>
      <AppText color={isTrailing(game, side) ? "textSecondary" : "text"} {...textProps}>
        {score}
      </AppText>
    </Animated.View>
  );
}
