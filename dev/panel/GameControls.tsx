import { leagueControlsClient } from "../devServer";
import { ControlSection } from "./ControlSection";

function createControl(label: string, action: string, body?: object) {
  return { label, run: () => leagueControlsClient.post(`/${action}`, body) };
}

const GAME_CONTROLS = [
  createControl("Away team scores", "score-run", { side: "away" }),
  createControl("Home team scores", "score-run", { side: "home" }),
  createControl("Rain delay", "delay", { is_delayed: true }),
  createControl("Resume play", "delay", { is_delayed: false }),
  createControl("End game", "end-game"),
  createControl("Restart game", "restart-game"),
];

const UPCOMING_GAME_CONTROLS = [30, 119, 180].map((minutes) =>
  createControl(`Starts in ${minutes} min`, "start-time", { minutes_from_now: minutes }),
);

const SITE_CONTROLS = [
  createControl("Site down", "site-state", { state: "down" }),
  createControl("Site up", "site-state", { state: "ok" }),
];

/** Changes the simulated league. The app shows a change after the worker's next read. */
export function GameControls() {
  return (
    <>
      <ControlSection title="Live game" controls={GAME_CONTROLS} />
      <ControlSection title="Upcoming game" controls={UPCOMING_GAME_CONTROLS} />
      <ControlSection title="League site" controls={SITE_CONTROLS} />
    </>
  );
}
