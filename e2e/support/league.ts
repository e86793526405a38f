import { LEAGUE_SITE_URL } from "./addresses";

/** Returns the simulated league's state, with the ids of its games. */
export async function getLeagueState() {
  return (await fetch(`${LEAGUE_SITE_URL}/controls`)).json();
}

export async function controlLeague(action: string, body = {}) {
  const response = await fetch(`${LEAGUE_SITE_URL}/controls/${action}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`action=${action} returned status=${response.status}`);
  return response.json();
}
